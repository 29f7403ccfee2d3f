import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components';
import { useTill } from '../../stores/tillStore';
import ReviewList from './ReviewList';

const NeedsReview = ({ navigation }) => {
  const { t } = useTranslation();
  const branch = useTill((till) => till.menu?.branch);
  return (
    <Screen header={<Header title={t('review.title')} onBack={navigation.goBack} />}>
      {branch && <ReviewList branch={branch} />}
    </Screen>
  );
};

export default NeedsReview;

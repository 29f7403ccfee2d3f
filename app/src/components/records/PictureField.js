import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { choosePicture, uploadPicture } from '../../services/pictures';
import { showError } from '../../services/toasts';
import { Button } from '../Button';
import { Field } from '../form';
import { Row } from '../Row';
import { useSaveAfter } from './FormSheet';
import { Thumbnail } from './RecordCard';

/** Its value is the path of an uploaded picture, or null. */
export const PictureField = ({ control, name, label }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [uploading, setUploading] = useState(false);
  const saveAfter = useSaveAfter();

  const upload = async (picture) => {
    setUploading(true);
    try {
      field.onChange(await uploadPicture(picture));
    } finally {
      setUploading(false);
    }
  };
  const choose = () =>
    choosePicture()
      .then((picture) => picture && saveAfter(upload(picture)))
      .catch(showError);

  return (
    <Field label={label} error={fieldState.error}>
      <Row wrap>
        <Thumbnail imageUrl={field.value} icon="image-outline" style={styles.preview} />
        <Button variant="outline" label={t('records.choosePicture')} loading={uploading} onPress={choose} />
        {field.value && (
          <Button variant="dangerText" label={t('common.remove')} onPress={() => field.onChange(null)} />
        )}
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({
  preview: { width: 64, height: 64 },
});

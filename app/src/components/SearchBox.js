import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { boxStyles, InputBox } from './InputBox';

export const SearchBox = ({ value, onChangeText, placeholder, style, ...props }) => {
  const { t } = useTranslation();
  const label = placeholder ?? t('common.search');
  const clear = (
    <IconButton
      icon="close-circle"
      color="secondary"
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
      style={boxStyles.endButton}
    />
  );
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      before={<Icon name="search" color="secondary" />}
      after={value ? clear : null}
      style={[styles.search, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  search: { minHeight: sizes.touch },
});

import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputHandle } from './TextInput';

type SearchBarProps = {
  label: string;
  onChangeQuery: (query: string) => void;
  onFocus?: () => void;
  autoFocus?: boolean;
};

export function SearchBar({
  label,
  onChangeQuery,
  onFocus,
  autoFocus,
}: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInputHandle>(null);
  const [hasText, setHasText] = useState(false);

  function handleChangeText(query: string): void {
    setHasText(query !== '');
    onChangeQuery(query);
  }

  function handleClear(): void {
    inputRef.current?.clear();
    handleChangeText('');
  }

  return (
    <View style={styles.bar}>
      <Icon name="search" size={19} color="textMuted" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        onFocus={onFocus}
        onChangeText={handleChangeText}
        style={styles.input}
      />
      {hasText && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={handleClear}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.control,
    backgroundColor: isDark ? colors.surfaceMuted : colors.border,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
}));

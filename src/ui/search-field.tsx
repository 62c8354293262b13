import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { radii, sizes, spacing } from '../theme/metrics';
import { maxFontScales } from '../theme/typography';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The placeholder, also read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon icon={Search} color="textTertiary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear text"
          color="textTertiary"
          iconSize={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: 10 },
}));

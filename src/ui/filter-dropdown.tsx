import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import DropDownPicker from 'react-native-dropdown-picker';

import { matchesSearchText } from '../lib/match-search-text';
import { createStyles } from '../theme/create-styles';
import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { maxFontScales, typography } from '../theme/typography';
import { Chip } from './chip';
import { Footnote } from './footnote';
import { ListRow } from './list-row';
import { ListSection } from './list-section';
import { SearchField } from './search-field';
import { Sheet } from './sheet';

// The list is not virtualized, so a longer one is reached by searching.
const MAX_ROW_COUNT = 40;
const MIN_SEARCHABLE_OPTION_COUNT = 12;
// The picker always sets a maximum height.
const UNBOUNDED_HEIGHT = 100_000;
// Spread, because the picker's type declarations omit `itemLabelProps`.
const ITEM_LABEL_PROPS = { itemLabelProps: { numberOfLines: 2, maxFontSizeMultiplier: maxFontScales.content } };

export interface FilterOption<Value extends string> {
  value: Value;
  label: string;
  /** An avatar, tile or dot. */
  leading?: ReactNode;
}

interface FilterDropdownProps<Value extends string> {
  label: string;
  options: FilterOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens its options in a sheet. Once one is chosen, the chip names it and clears it when pressed. */
export function FilterDropdown<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterDropdownProps<Value>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const chosenValueRef = useRef<Value>(undefined);
  const valueLabel = options.find((option) => option.value === value)?.label ?? label;

  function chooseValue(chosenValue: Value): void {
    chosenValueRef.current = chosenValue;
    setIsSheetVisible(false);
  }

  // `onChange` waits until the sheet has closed, so that it may open a picker.
  function handleClose(): void {
    setIsSheetVisible(false);
    if (chosenValueRef.current !== undefined) onChange(chosenValueRef.current);
    chosenValueRef.current = undefined;
  }

  return (
    <>
      {value === undefined ? (
        <Chip
          label={label}
          aria-label={`${label} filter`}
          trailingIcon={ChevronDown}
          onPress={() => setIsSheetVisible(true)}
        />
      ) : (
        <Chip
          selected
          label={valueLabel}
          aria-label={`Clear ${label} filter, ${valueLabel}`}
          trailingIcon={X}
          onPress={() => onChange(undefined)}
        />
      )}
      {/* Rendered here and not through showSheet, so that it shows options that load after it opens. */}
      <Sheet title={label} visible={isSheetVisible} onClose={handleClose}>
        <OptionList options={options} onSelect={chooseValue} />
      </Sheet>
    </>
  );
}

function OptionList<Value extends string>({
  options,
  onSelect,
}: Pick<FilterDropdownProps<Value>, 'options'> & { onSelect: (value: Value) => void }): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [searchText, setSearchText] = useState('');
  const [isOpen, setIsOpen] = useState(true);
  const [value, setValue] = useState<Value | null>(null);
  const matches = options.filter((option) => matchesSearchText(searchText, [option.label]));

  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label="Search options" value={searchText} onChangeText={setSearchText} />
      )}
      <ListSection>
        <DropDownPicker
          open={isOpen}
          value={value}
          items={matches
            .slice(0, MAX_ROW_COUNT)
            .map(({ leading, ...option }) => ({ ...option, icon: leading ? () => <>{leading}</> : undefined }))}
          setOpen={setIsOpen}
          setValue={setValue}
          onSelectItem={(item) => item.value !== undefined && onSelect(item.value)}
          closeAfterSelecting={false}
          // The sheet scrolls, so the list is laid out in its flow at full height. The chip replaces the picker's button.
          listMode="SCROLLVIEW"
          scrollViewProps={{ scrollEnabled: false, keyboardShouldPersistTaps: 'handled' }}
          props={{ style: styles.button }}
          // The picker's rows re-render with new colors only when this changes.
          theme={colorScheme === 'dark' ? 'DARK' : 'LIGHT'}
          dropDownContainerStyle={styles.list}
          listItemContainerStyle={styles.row}
          listItemLabelStyle={styles.label}
          iconContainerStyle={styles.leading}
          itemProps={{ accessibilityRole: 'button' }}
          {...ITEM_LABEL_PROPS}
          showTickIcon={false}
          ListEmptyComponent={() => <ListRow title="No matches" />}
        />
      </ListSection>
      {matches.length > MAX_ROW_COUNT && <Footnote text="Search to see the rest" />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { display: 'none' },
  list: { position: 'relative', top: 0, maxHeight: UNBOUNDED_HEIGHT, borderWidth: 0, backgroundColor: colors.surface },
  row: {
    height: 'auto',
    minHeight: sizes.row,
    marginLeft: spacing.lg,
    paddingHorizontal: 0,
    paddingVertical: 10,
    borderBottomWidth: sizes.divider,
    borderBottomColor: colors.border,
  },
  label: { ...typography.rowTitle, marginRight: spacing.lg, color: colors.textPrimary },
  leading: { marginRight: spacing.md },
}));

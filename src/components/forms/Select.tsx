import { foldText } from '@taperline/domain/text';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Platform, StatusBar, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { Icon, Sheet, Text, Touchable, type IconName, type Option } from '@/components/common';
import { CONTROL_HEIGHT, defineStyles, RADIUS, SPACE, useTheme } from '@/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { TextBox } from './TextBox';

export interface SelectOptions<Value> {
  options: readonly Option<Value>[];
  placeholder?: string;
  icon?: IconName;
  isSearchable?: boolean;
}

interface SelectProps<Value> extends SelectOptions<Value>, FieldFrameProps {
  value: Value | null;
  onChange: (value: Value) => void;
}

/**
 * A dropdown that is not bound to a form. The library's trigger and rows take no accessibility
 * role, so it positions and filters the list while the kit draws the controls.
 */
export function Select<Value>({
  options,
  value,
  onChange,
  placeholder,
  icon,
  isSearchable,
  ...frame
}: SelectProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [searchText, setSearchText] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  const matchingOptions = options.filter(
    (option) => searchText === '' || foldText(option.label).includes(foldText(searchText)),
  );

  async function openList(): Promise<void> {
    Keyboard.dismiss();
    setSearchText('');
    // VoiceOver reads the library's whole list as one element, so it gets the options in a sheet.
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled()))
      setIsSheetOpen(true);
    else dropdownRef.current?.open();
  }

  function selectOption(option: Option<Value>): void {
    dropdownRef.current?.close();
    setIsSheetOpen(false);
    onChange(option.value);
  }

  function renderSearchBox(): ReactElement {
    return (
      <View style={styles.search}>
        <TextBox
          isLabelHidden
          label={t('forms.search')}
          placeholder={t('forms.search')}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
    );
  }

  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        onPress={() => selectOption(option)}
        style={styles.option}
      >
        {option.icon && <Icon name={option.icon} size={18} tone="secondary" />}
        <Text weight={600} style={styles.optionLabel}>
          {option.label}
        </Text>
        {isSelected && <Icon name="checkmark" size={18} tone="brand" />}
      </Touchable>
    );
  }

  return (
    <FieldFrame {...frame}>
      <View>
        <View style={styles.anchor}>
          <Dropdown
            ref={dropdownRef}
            // The library writes an index into each item.
            data={matchingOptions.map((option) => ({ ...option }))}
            labelField="label"
            valueField="value"
            placeholder=""
            renderRightIcon={() => null}
            renderItem={renderOption}
            onChange={selectOption}
            search={isSearchable}
            renderInputSearch={renderSearchBox}
            activeColor={colors.card}
            inverted={false}
            autoScroll={false}
            style={styles.dropdown}
            containerStyle={styles.list}
          />
        </View>
        <PickerButton
          label={frame.label}
          icon={selected?.icon ?? icon}
          valueText={selected?.label}
          placeholder={placeholder ?? t('forms.choose')}
          isInvalid={!!frame.error}
          onPress={openList}
        />
      </View>
      {isSheetOpen && (
        <Sheet title={frame.label} onClose={() => setIsSheetOpen(false)}>
          {isSearchable && renderSearchBox()}
          <View>{matchingOptions.map(renderOption)}</View>
        </Sheet>
      )}
    </FieldFrame>
  );
}

const useStyles = defineStyles((colors) => ({
  anchor: { position: 'absolute', inset: 0 },
  dropdown: { flex: 1 },
  list: {
    // The library adds Android's status bar to a position that, edge-to-edge, already includes it.
    top: -(StatusBar.currentHeight ?? 0),
    minWidth: 160,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
  search: { padding: SPACE.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
  },
  optionLabel: { flex: 1 },
}));

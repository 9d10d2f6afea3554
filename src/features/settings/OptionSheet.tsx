import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { RadioRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

export interface Option<Value> {
  value: Value;
  title: string;
  description: string;
  icon: IconName;
}

interface OptionSheetProps<Value> {
  title: string;
  note?: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isOpen: boolean;
  onClose: () => void;
}

export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>): ReactElement {
  const selectValue = (value: Value): void => {
    props.onChange(value);
    props.onClose();
  };
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      <Text role="heading" variant="title">
        {props.title}
      </Text>
      <View role="radiogroup" aria-label={props.title}>
        {props.options.map(({ value, ...option }) => (
          <RadioRow
            key={value}
            {...option}
            isSelected={value === props.value}
            onPress={() => selectValue(value)}
          />
        ))}
      </View>
      {props.note && (
        <Text variant="caption" color="textMuted">
          {props.note}
        </Text>
      )}
    </Sheet>
  );
}

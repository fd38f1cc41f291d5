import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { SPACING } from '../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactElement {
  const control = (
    <Switch
      accessibilityLabel={rowProps.title}
      value={isOn}
      hitSlop={SPACING.md}
      onValueChange={onChange}
      style={styles.switch}
    />
  );
  return <ListRow {...rowProps} control={control} onPress={() => onChange(!isOn)} />;
}

const styles = StyleSheet.create({
  switch: { marginHorizontal: 14 },
});

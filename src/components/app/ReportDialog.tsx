import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/use-services';
import { Button } from '../Buttons';
import { SecondaryText } from '../Typography';
import { BaseDialog } from '../dialogs/BaseDialog';

const PAGE_SIZE = 50;

/** Shows the oldest undismissed report. */
export function ReportDialog(): ReactElement | null {
  const { notifications } = useServices();
  const report = useStore(notifications.store, ({ reports }) => reports[0]);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (!report) return null;

  const { title, message, items = [] } = report;
  const dismissReport = (): void => {
    setVisibleCount(PAGE_SIZE);
    notifications.dismissReport(report);
  };
  return (
    <BaseDialog
      title={title}
      message={message}
      buttons={<Button label="OK" onPress={dismissReport} />}
      onDismiss={dismissReport}
    >
      {items.slice(0, visibleCount).map(({ name, detail }, index) => (
        <View key={index} accessible>
          <Text variant="bodyMedium">{name}</Text>
          <SecondaryText>{detail}</SecondaryText>
        </View>
      ))}
      {items.length > visibleCount && (
        <Button label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </BaseDialog>
  );
}

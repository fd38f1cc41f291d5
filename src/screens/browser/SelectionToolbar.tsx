import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, ToolbarButton } from '../../components/Buttons';
import type { EntryActions } from '../../components/entries/use-entry-actions';
import type { Entry } from '../../lib/tree/entry';
import { SPACING, useAppTheme } from '../../theme';

interface Props {
  entries: Entry[];
  entryActions: EntryActions;
  isCloud: boolean;
  onEndSelection: () => void;
}

export function SelectionToolbar({
  entries,
  entryActions,
  isCloud,
  onEndSelection,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const endSelectionAfter = (action: Action): Action => ({
    ...action,
    onPress() {
      action.onPress();
      onEndSelection();
    },
  });
  const actions = [
    endSelectionAfter(entryActions.createMoveAction(entries)),
    endSelectionAfter(entryActions.createExportAction(entries)),
    ...(isCloud ? [endSelectionAfter(entryActions.createOfflineAction(entries))] : []),
    entryActions.createDeleteAction(entries, onEndSelection),
  ];

  return (
    <View style={[styles.toolbar, { borderColor: colors.outlineVariant }]}>
      {actions.map((action) => (
        <ToolbarButton
          key={action.label}
          {...action}
          isDisabled={entries.length === 0 || action.isDisabled}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', padding: SPACING.xs, borderTopWidth: StyleSheet.hairlineWidth },
});

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { DocumentView } from './DocumentView';
import { MediaPager } from './MediaPager';
import { ContentBetweenBars, VIEWER_BACKGROUND, ViewerToolbar, ViewerTopBar } from './ViewerBars';
import { IconButton } from '../../components/Buttons';
import { useEntryActions } from '../../components/entries/use-entry-actions';
import { FloatingStack } from '../../components/progress/FloatingStack';
import { useOverlay } from '../../hooks/use-overlay';
import { useServices } from '../../hooks/use-services';
import { useSortedChildren } from '../../hooks/use-sorted-children';
import { formatEntrySummary, formatSize } from '../../lib/labels';
import { categoryOf, isMedia } from '../../lib/tree/category';
import { isFile } from '../../lib/tree/entry';
import { type UnlockedScreenProps, useAppNavigation } from '../../navigation/routes';
import { darkTheme } from '../../theme';

export function ViewerScreen({ vault, tree, params }: UnlockedScreenProps<'Viewer'>): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { screenGuard } = useServices();
  const overlay = useOverlay();
  const entryActions = useEntryActions(vault, overlay);
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const [entryId, setEntryId] = useState(params.entryId);
  const file = tree.get(entryId);

  // The pages are fixed on opening, so that an import or a sync cannot shift them during a swipe.
  const siblings = useSortedChildren(tree, file?.parentId ?? null);
  const [mediaFiles] = useState(() => siblings.filter(isFile).filter(isMedia));
  const index = mediaFiles.findIndex(({ id }) => id === entryId);
  const showPage = (pageIndex: number): void => setEntryId(mediaFiles[pageIndex]?.id ?? entryId);

  useEffect(() => screenGuard.acquireCaptureBlock(), [screenGuard]);
  useEffect(() => {
    if (isFocused && !file) navigation.goBack();
  }, [navigation, isFocused, file]);

  if (file?.kind !== 'file') return <View style={styles.screen} />;

  const closeViewer = (): void => navigation.goBack();
  const contentActions = [
    entryActions.createExportAction([file]),
    entryActions.createShareAction(file),
  ];
  const otherActions = [
    entryActions.createDetailsAction(file),
    entryActions.createDeleteAction([file]),
  ];
  const hasPages = isMedia(file) && mediaFiles.length > 1;

  return (
    <ThemeProvider theme={darkTheme}>
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        {isMedia(file) ? (
          <MediaPager
            vault={vault}
            files={mediaFiles}
            index={index}
            onIndexChange={showPage}
            onTap={() => setAreBarsHidden((areHidden) => !areHidden)}
            onSwipeDown={closeViewer}
          />
        ) : (
          <ContentBetweenBars>
            <DocumentView vault={vault} file={file} actions={contentActions} />
          </ContentBetweenBars>
        )}
        {!(areBarsHidden && categoryOf(file) === 'image') && (
          <>
            <ViewerTopBar
              title={file.name}
              subtitle={
                hasPages
                  ? `${index + 1} of ${mediaFiles.length} · ${formatSize(file.size)}`
                  : formatEntrySummary(file)
              }
              onBack={closeViewer}
            >
              {hasPages && (
                <IconButton
                  label="Previous"
                  icon="chevron-left"
                  isDisabled={index === 0}
                  onPress={() => showPage(index - 1)}
                />
              )}
              {hasPages && (
                <IconButton
                  label="Next"
                  icon="chevron-right"
                  isDisabled={index === mediaFiles.length - 1}
                  onPress={() => showPage(index + 1)}
                />
              )}
            </ViewerTopBar>
            <ViewerToolbar
              actions={isMedia(file) ? [...contentActions, ...otherActions] : otherActions}
            />
          </>
        )}
        <FloatingStack />
        {overlay.overlayElement}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: VIEWER_BACKGROUND },
});

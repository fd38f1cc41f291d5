import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SwipeDirection } from 'react-native-zoom-toolkit';

import { MediaPlayer } from './MediaPlayer';
import { StatusLayer } from './StatusLayer';
import { ContentBetweenBars } from './ViewerBars';
import { type FileProps, usePlaintextUri } from './use-plaintext-uri';
import { FileContentStatus } from '../../components/entries/FileContentStatus';
import { categoryOf } from '../../lib/tree/category';

/** A swipe that starts this close to the bottom belongs to the player's seek bar. */
const PLAYER_CONTROLS_HEIGHT = 110;

const SWIPE_DIRECTIONS = [
  ['left', Directions.LEFT],
  ['right', Directions.RIGHT],
  ['down', Directions.DOWN],
] as const;

export interface LoadedImage {
  entryId: string;
  uri: string;
}

interface Props extends FileProps {
  onImageChange: (image: LoadedImage | null) => void;
  onVideoSwipe: (direction: SwipeDirection) => void;
}

/** Loads the current page. It renders above the gallery, whose pages cannot receive touches. */
export function CurrentMedia({ vault, file, onImageChange, onVideoSwipe }: Props): ReactElement {
  const content = usePlaintextUri({ vault, file });
  const uri = content.value;
  const isVideo = categoryOf(file) === 'video';

  useEffect(() => {
    if (uri === undefined || isVideo) return;
    onImageChange({ entryId: file.id, uri });
    return () => onImageChange(null);
  }, [file.id, uri, isVideo, onImageChange]);

  if (uri === undefined || !isVideo) {
    return (
      <StatusLayer>
        <FileContentStatus content={content} fileSize={file.size} />
      </StatusLayer>
    );
  }

  const swipes = SWIPE_DIRECTIONS.map(([name, direction]) =>
    Gesture.Fling()
      .direction(direction)
      .hitSlop({ bottom: -PLAYER_CONTROLS_HEIGHT })
      .runOnJS(true)
      .onStart(() => onVideoSwipe(name)),
  );
  return (
    <ContentBetweenBars>
      <GestureDetector gesture={Gesture.Race(...swipes)}>
        <View collapsable={false} style={styles.player}>
          <MediaPlayer uri={uri} />
        </View>
      </GestureDetector>
    </ContentBetweenBars>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
});

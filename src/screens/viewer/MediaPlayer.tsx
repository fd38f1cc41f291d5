import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { UnsupportedFormatNotice } from './StatusLayer';
import { useAppNavigation } from '../../navigation/routes';

/** Plays a video or audio file. Only one is mounted at a time, because each holds a decoder. */
export function MediaPlayer({ uri }: { uri: string }): ReactElement {
  const navigation = useAppNavigation();
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.allowsExternalPlayback = false;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    player.play();
    return navigation.addListener('blur', () => player.pause());
  }, [navigation, player]);

  if (status === 'error') return <UnsupportedFormatNotice />;
  // Fullscreen uses a separate native window, which neither the capture block nor the overlay covers.
  return (
    <VideoView
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: false }}
      allowsVideoFrameAnalysis={false}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, width: '100%', minHeight: 0 },
});

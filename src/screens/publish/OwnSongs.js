import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/shared/AppText.js';
import Notice from '../../components/shared/Notice.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { useServices } from '../../contexts/ServicesContext.js';
import OwnSong from './OwnSong.js';

/** The songs that the signed-in account has on the platform. */
export default function OwnSongs() {
  const { publishing } = useServices();
  const [songs, setSongs] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    if (!failure) publishing.listSongs().then(setSongs, setFailure);
  }, [publishing, failure]);

  const handleTakenDown = (id) => setSongs((before) => before.filter((song) => song.id !== id));

  if (failure) {
    return (
      <Notice
        title="Could not list your songs"
        message={failure.message}
        onRetry={() => setFailure(null)}
      />
    );
  }
  if (!songs) return <ActivityIndicator color={PALETTE.teal} />;
  if (songs.length === 0) {
    return (
      <AppText kind="muted">No songs yet. Press Publish beside an export to share it.</AppText>
    );
  }
  return (
    <View style={styles.list}>
      {songs.map((song) => (
        <OwnSong key={song.id} song={song} onTakenDown={handleTakenDown} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP.sm },
});

import { StyleSheet, View } from 'react-native';
import { VISIBILITIES } from '../../components/publish/SongDetailsForm.js';
import AppText from '../../components/shared/AppText.js';
import Notice from '../../components/shared/Notice.js';
import PillButton from '../../components/shared/PillButton.js';
import { GAP, PALETTE } from '../../constants/palette.js';
import { useOpenLink } from './useOpenLink.js';

export default function PublishedSong({ audioExport, onRevise }) {
  const { publishedDetails, remoteUrl } = audioExport;
  const openLink = useOpenLink();
  return (
    <>
      <Notice
        icon="check-circle"
        color={PALETTE.teal}
        title={`“${publishedDetails.title.trim()}” is published`}
        message={VISIBILITIES[publishedDetails.visibility].meaning}
      />
      <AppText selectable kind="muted" color={PALETTE.teal}>
        {remoteUrl}
      </AppText>
      <View style={styles.buttons}>
        <PillButton label="Change details" icon="pencil-outline" onPress={onRevise} />
        <PillButton
          label="Open link"
          icon="open-in-new"
          tone="main"
          onPress={() => openLink(remoteUrl)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: GAP.sm },
});

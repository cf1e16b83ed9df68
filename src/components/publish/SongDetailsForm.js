import { StyleSheet, View } from 'react-native';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '../../constants/mixdownLimits.js';
import { GAP } from '../../constants/palette.js';
import AppText from '../shared/AppText.js';
import PillGroup from '../shared/PillGroup.js';
import TextField from '../shared/TextField.js';
import { useFieldLayout } from './useFieldLayout.js';

export const VISIBILITIES = {
  public: { value: 'public', label: 'Public', meaning: "Listed on the platform's front page." },
  private: {
    value: 'private',
    label: 'Private',
    meaning: 'Not listed. Anyone you give the link to can listen.',
  },
};

export default function SongDetailsForm({ details, titleError, onChange }) {
  const layout = useFieldLayout();
  const changing = (field) => (value) => onChange({ ...details, [field]: value });
  return (
    <>
      <View style={layout.fields}>
        <TextField
          label="Title"
          value={details.title}
          error={titleError}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="done"
          onChangeText={changing('title')}
          style={layout.field}
        />
        <TextField
          label="Description"
          placeholder="Optional"
          value={details.description}
          maxLength={MAX_DESCRIPTION_LENGTH}
          multiline
          rows={2}
          textAlignVertical="top"
          onChangeText={changing('description')}
          style={layout.field}
        />
      </View>
      <View style={styles.visibility}>
        <PillGroup
          name="Visibility"
          options={Object.values(VISIBILITIES)}
          value={details.visibility}
          onChange={changing('visibility')}
        />
        <AppText kind="muted" style={styles.meaning}>
          {VISIBILITIES[details.visibility].meaning}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  meaning: { flex: 1 },
  visibility: { flexDirection: 'row', alignItems: 'center', gap: GAP.md },
});

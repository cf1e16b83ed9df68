import { useState } from 'react';
import { StyleSheet } from 'react-native';
import TouchArea from '../shared/TouchArea.js';
import { spokenButton } from '../shared/spokenButton.js';

/** A drum pad. It answers as a finger lands, where a button would wait for it to lift. */
export default function HitSurface({ name, onHit, style, ...viewProps }) {
  const [isDown, setIsDown] = useState(false);

  function handleFingerDown() {
    onHit();
    setIsDown(true);
  }

  return (
    <TouchArea
      {...viewProps}
      {...spokenButton(name, () => onHit())}
      onFingerDown={handleFingerDown}
      onFingerUp={() => setIsDown(false)}
      style={[style, isDown && styles.down]}
    />
  );
}

const styles = StyleSheet.create({
  down: { opacity: 0.6 },
});

import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Deferred from '../../../components/shared/Deferred.js';
import Faceplate from '../../../components/shared/Faceplate.js';
import TouchArea from '../../../components/shared/TouchArea.js';
import { useMeasuredSize } from '../../../components/shared/useMeasuredSize.js';
import Cables from '../../../components/synth/Cables.js';
import LitJacks from '../../../components/synth/LitJacks.js';
import LooseLead from '../../../components/synth/LooseLead.js';
import PlateTitle from '../../../components/synth/PlateTitle.js';
import Sockets from '../../../components/synth/Sockets.js';
import { useProgramValue } from '../../../contexts/ProgramContext.js';
import { layOutJacks } from '../../../model/panel/jackLayout.js';
import { explainJack } from '../../../model/panel/patchHelp.js';
import { allCables } from '../../../model/panel/wiring.js';
import Jack from './Jack.js';
import JackSheet from './JackSheet.js';
import { useWiring } from './useWiring.js';

function PluggedCables({ layout, patcher }) {
  const cables = useProgramValue(allCables);
  const held = useStore(patcher.store, (state) => state.held);
  const lead = useStore(patcher.store, (state) => state.lead);
  const plugged = lead?.id ? cables.filter(({ id }) => id !== lead.id) : cables;
  return (
    <>
      {lead && <LitJacks layout={layout} fixedJack={lead.fixedJack} />}
      <Cables layout={layout} cables={plugged} held={held} areAllDimmed={lead !== null} />
    </>
  );
}

function Print({ layout, patcher, onOpenJack }) {
  const wiring = useWiring();
  return layout.plates.map(({ title, frame, jackIds }) => (
    <Fragment key={title}>
      <PlateTitle title={title} frame={frame} />
      {jackIds.map((jackId) => (
        <Jack
          key={jackId}
          layout={layout}
          patcher={patcher}
          jackId={jackId}
          onActivate={onOpenJack}
          {...explainJack(wiring, jackId)}
        />
      ))}
    </Fragment>
  ));
}

function DraggedLead({ layout, patcher }) {
  const { lead, point, targetJack } = useStore(patcher.store);
  return lead && <LooseLead layout={layout} lead={lead} point={point} targetJack={targetJack} />;
}

/** The jacks of `rows` with their cables. `auditionKey` fills the rows' place for a key. */
export default function JackBoard({ rows, patcher, auditionKey }) {
  const [size, handleLayout] = useMeasuredSize();
  const [openJack, setOpenJack] = useState(null);
  const layout = useMemo(() => size && layOutJacks(rows, size), [rows, size]);

  return (
    <View testID="jack board" onLayout={handleLayout} style={styles.board}>
      {layout && (
        <TouchArea
          testID="jacks"
          onFingerDown={(finger) => patcher.land(layout, finger)}
          onFingerMove={(finger) => patcher.move(layout, finger)}
          onFingerUp={patcher.lift}
          style={styles.board}
        >
          {layout.plates.map(({ title, frame }) => (
            <Faceplate key={title} style={[styles.placed, frame]} />
          ))}
          <Sockets layout={layout} />
          <PluggedCables layout={layout} patcher={patcher} />
          <Deferred>
            <Print layout={layout} patcher={patcher} onOpenJack={setOpenJack} />
          </Deferred>
          <DraggedLead layout={layout} patcher={patcher} />
        </TouchArea>
      )}
      {layout?.keyFrame && <View style={[styles.placed, layout.keyFrame]}>{auditionKey}</View>}
      {openJack && <JackSheet jackId={openJack} onClose={() => setOpenJack(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  placed: { position: 'absolute' },
});

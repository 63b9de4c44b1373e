import { decode } from '@msgpack/msgpack';
import { toByteArray } from 'base64-js';
import { gunzipSync } from 'fflate';
import type { CatalogueMesh } from '@models/catalogues/CatalogueMesh';
import type {
  MeshCommand,
  MeshReport,
} from '@models/catalogues/MeshViewerMessages';
import { onHostMessage, postToHost } from '../hostBridge';
import { HotspotLayer } from './hotspotLayer';
import { MachineObject } from './machineObject';
import { addTapListener } from './taps';
import { HOME_DIRECTION, Viewport } from './viewport';

const stage = document.getElementById('stage')!;
const explodeControl = document.getElementById('explode')!;
const slider = explodeControl.querySelector('input')!;

const sendReport = (report: MeshReport): void =>
  postToHost(JSON.stringify(report));

const addCommandListener = (listener: (command: MeshCommand) => void): void =>
  onHostMessage(text => listener(JSON.parse(text)));

const getHotspotNodeId = ({ target }: Event): string | undefined =>
  (target as Element).closest('button')?.value;

function reportTaps(machine: MachineObject, viewport: Viewport): void {
  addTapListener(stage, event => {
    const nodeId = getHotspotNodeId(event);
    const nodePath = nodeId
      ? [nodeId]
      : machine.findNodePath(viewport.createRaycaster(event));
    sendReport({ type: 'tapped', nodePath });
  });
  // A keyboard or screen reader clicks without pointer events, and with a `detail` of 0.
  stage.addEventListener('click', event => {
    const nodeId = getHotspotNodeId(event);
    if (nodeId && event.detail === 0) {
      sendReport({ type: 'tapped', nodePath: [nodeId] });
    }
  });
}

function showMesh(mesh: CatalogueMesh): void {
  const machine = new MachineObject(mesh);
  const viewport = new Viewport(stage, machine.root, () =>
    hotspots.hideUntilIdle(),
  );
  const hotspots: HotspotLayer = new HotspotLayer(stage, machine, viewport);
  viewport.renderer.domElement.addEventListener('webglcontextlost', () =>
    sendReport({ type: 'failed' }),
  );
  viewport.setSceneBounds(machine.computeBounds('all'));
  viewport.fitBounds(machine.computeBounds('all'), HOME_DIRECTION);
  reportTaps(machine, viewport);

  slider.addEventListener('input', () => {
    machine.setExplodeFraction(slider.valueAsNumber / Number(slider.max));
    viewport.setSceneBounds(machine.computeBounds('all'));
    hotspots.hideUntilIdle();
  });
  addCommandListener(command => {
    if (command.type === 'mark') {
      machine.setMarks(command.marks);
      hotspots.setMarks(command.marks);
      viewport.requestFrame();
    } else if (command.type === 'fit') {
      viewport.fitBounds(
        machine.computeBounds(command.target),
        command.target === 'all' ? HOME_DIRECTION : undefined,
      );
    }
  });
}

/** Reports a failure where the device has no WebGL 2, or too little memory. */
function openFile(bytes: Uint8Array): void {
  try {
    showMesh(decode(gunzipSync(bytes)) as CatalogueMesh);
    sendReport({ type: 'drawn' });
  } catch {
    sendReport({ type: 'failed' });
  }
}

let fileBytes = new Uint8Array();

addCommandListener(command => {
  if (command.type === 'allocate') {
    fileBytes = new Uint8Array(command.size);
  } else if (command.type === 'write') {
    fileBytes.set(toByteArray(command.base64), command.offset);
  } else if (command.type === 'open') {
    explodeControl.prepend(command.explodeLabel);
    explodeControl.hidden = false;
    openFile(fileBytes);
  }
});

sendReport({ type: 'ready' });

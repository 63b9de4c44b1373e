import { createRef, StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { CodeCamera } from '@components/device/CodeCamera';
import { EmbeddedPage } from '@components/device/EmbeddedPage';
import { appInfo } from '@services/device/appInfo';
import { connectivity } from '@services/device/connectivity';
import { filePicker } from '@services/device/filePicker';
import { fileSharing } from '@services/device/fileSharing';
import { fileStorage } from '@services/device/fileStorage';
import { mediaPicker } from '@services/device/mediaPicker';
import { textSharing } from '@services/device/textSharing';
import { textStorage } from '@services/device/textStorage';

const root = createRoot(document.getElementById('root'));
const show = element => root.render(<StrictMode>{element}</StrictMode>);
const embedded = createRef();
const heard = [];
const hear = value => heard.push(value);

window.device = {
  appInfo,
  filePicker,
  fileSharing,
  fileStorage,
  mediaPicker,
  textSharing,
  textStorage,
  embedded,
  heard,
  watchConnection: () => connectivity.subscribe(hear),
  showCamera: active =>
    show(
      <CodeCamera active={active} torch={false} onCode={hear} onState={hear} />,
    ),
  showPage: html =>
    show(
      <EmbeddedPage
        ref={embedded}
        title="Embedded"
        html={html}
        onMessage={hear}
        onLost={() => hear('lost')}
      />,
    ),
};

import { parentPort, workerData } from 'node:worker_threads';
import { MailDev } from 'maildev';

const { smtp, api } = await new MailDev(workerData).start();

parentPort.postMessage({
  smtpPort: smtp.getAddress().port,
  webPort: api.getAddress().port,
});

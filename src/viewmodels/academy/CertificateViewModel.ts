import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useServices, useUserSession } from '@context/ServicesContext';
import type { Enrolment } from '@models/academy/Enrolment';
import { getCertificate } from '@models/academy/LearningOperations';
import { supportedLanguage } from '@models/common/Language';
import { shareStoredFile } from '@services/device/shareStoredFile';
import { cacheFolder } from '@services/offline/userFolders';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

/** Opens the share sheet on a phone, and downloads the PDF in a browser. */
export function useCertificateSharing({
  userId,
  courseId,
}: Enrolment): Task<[], void> {
  const { api } = useServices();
  const { files } = useUserSession();
  const { i18n } = useTranslation();
  const path = `${cacheFolder(useMember().id)}/certificate.pdf`;
  return useTask(async () => {
    const { base64, ...file } = await api.call(getCertificate, {
      userId,
      courseId,
      language: supportedLanguage(i18n.language),
      timeZone: DateTime.local().zoneName,
    });
    await files.writeBase64(path, base64);
    await shareStoredFile(files, path, {
      ...file,
      contentType: 'application/pdf',
    });
  });
}

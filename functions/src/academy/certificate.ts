import { enrolments, getEnrolmentId } from '@models/academy/Enrolment';
import { getCertificate } from '@models/academy/LearningOperations';
import { isStaff } from '@models/accounts/Access';
import { profiles } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import { loadInOrganization, loadOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';

/** Checks neither the course nor the plan, because a certificate outlasts both. */
export const certificateHandler = handle(getCertificate, {
  reads: ({ userId, courseId }) => [
    [enrolments, getEnrolmentId(userId, courseId)],
    [profiles, userId],
  ],
  async apply(context, { userId, courseId, language, timeZone }) {
    if (userId !== context.caller.id && !isStaff(context.caller)) {
      throw new Refusal('notFound');
    }
    const [enrolment, learner, organization] = await Promise.all([
      loadInOrganization(context, enrolments, getEnrolmentId(userId, courseId)),
      loadInOrganization(context, profiles, userId),
      loadOrganization(context),
    ]);
    const { courseTitle, certificateNumber, completedAt, quizScore } =
      enrolment;
    if (!certificateNumber || completedAt === null || quizScore === null) {
      throw new Refusal('notFound');
    }
    // Imported on demand, to keep PDFKit and its fonts out of a cold start.
    const { renderCertificate } = await import('./renderCertificate');
    const bytes = await renderCertificate({
      issuerName: organization.name,
      learnerName: learner.displayName,
      courseTitle,
      certificateNumber,
      completedAt,
      quizScore,
      language,
      timeZone,
    });
    return {
      name: `certificate-${certificateNumber}.pdf`,
      size: bytes.length,
      base64: bytes.toString('base64'),
    };
  },
});

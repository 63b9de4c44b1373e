import { sortBy, uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { refusalText } from '@i18n/messages';
import {
  type CourseListing,
  courseListings,
  courseListingsByTitle,
} from '@models/academy/Course';
import { saveCourse } from '@models/academy/CourseOperations';
import { type Enrolment, enrolmentsByRecency } from '@models/academy/Enrolment';
import { isStaff } from '@models/accounts/Access';
import { mayRun } from '@models/common/Operation';
import { type Machine, machines } from '@models/machines/Machine';
import { moduleBarrier } from '@models/plans/Entitlement';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LiveList,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useMergedList } from '@viewmodels/common/MergedListViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { useModuleBarrier } from '@viewmodels/machines/MachineViewModel';
import { useCoveredModels } from '@viewmodels/plans/CoveredModelsViewModel';

export const ACADEMY_TABS = ['courses', 'certificates'] as const;
type AcademyTab = (typeof ACADEMY_TABS)[number];

const OWN_ENROLMENTS_PAGE_SIZE = 200;

export interface CourseRow {
  course: CourseListing;
  enrolment: Enrolment | null;
}

interface AvailableCourses extends LiveList<CourseListing> {
  /** Why the member gets no courses for the machine, in their language. */
  barrier: string | null;
}

/** Of one machine's model or, without `machineId`, of every model that the member has access to. */
function useAvailableCourses(machineId: string | undefined): AvailableCourses {
  const { i18n } = useTranslation();
  const member = useMember();
  const organization = useOrganization();
  const covered = useCoveredModels('academy');
  const { record: machine, phase: machinePhase } = useRecord(
    machines,
    machineId,
  );
  const code =
    machine &&
    organization &&
    moduleBarrier(member, organization, machine, 'academy');

  // `undefined` leaves the model filter out.
  const accessibleModelIds = isStaff(member) ? [undefined] : covered.modelIds;
  const machineModelIds = machine && !code ? [machine.modelId] : [];
  const list = useMergedList(
    courseListings,
    (machineId ? machineModelIds : accessibleModelIds).map(modelId =>
      courseListingsByTitle({ orgId: member.orgId, modelId }),
    ),
  );
  const modelPhase = machineId ? machinePhase : covered.phase;
  const hasModels = modelPhase === 'ready' || modelPhase === 'missing';
  return {
    ...list,
    items: sortBy(
      uniqBy(list.items, ({ courseId }) => courseId),
      ['titleKey'],
    ),
    phase: hasModels ? list.phase : modelPhase,
    barrier: code && refusalText(i18n, { code, values: {} }),
  };
}

export interface Academy {
  serial: string | undefined;
  tab: AcademyTab;
  setTab(tab: AcademyTab): void;
  courses: LiveList<CourseRow>;
  certificates: LiveList<Enrolment>;
  barrier: string | null;
  openCourse(course: CourseListing): void;
  /** Null for customers. */
  openLearners: (() => void) | null;
  /** Null for members who may not edit courses. */
  openDrafts: (() => void) | null;
  goBack(): void;
}

export function useAcademy(): Academy {
  const navigator = useNavigator();
  const member = useMember();
  const { machineId, tab } = useParams<'Academy'>();
  const { barrier, ...available } = useAvailableCourses(machineId);
  const own = useList({
    ...enrolmentsByRecency({ orgId: member.orgId, userId: member.id }),
    pageSize: OWN_ENROLMENTS_PAGE_SIZE,
  });
  const toRow = (course: CourseListing): CourseRow => ({
    course,
    enrolment:
      own.items.find(({ courseId }) => courseId === course.courseId) ?? null,
  });
  return {
    serial: useRecord(machines, machineId).record?.serial,
    tab: ACADEMY_TABS.find(name => name === tab) ?? 'courses',
    setTab: name => navigator.setParams({ tab: name }),
    courses: { ...available, items: available.items.map(toRow) },
    certificates: {
      ...own,
      items: own.items.filter(({ completed }) => completed),
    },
    barrier,
    openCourse: ({ courseId, modelId }) =>
      navigator.navigate('Course', { courseId, modelId }),
    openLearners: isStaff(member) ? () => navigator.navigate('Learners') : null,
    openDrafts: mayRun(member, saveCourse)
      ? () => navigator.navigate('CourseDrafts')
      : null,
    goBack: navigator.goBack,
  };
}

export function useMachineCoursesRow(machine: Machine): {
  courseCount: number;
  openAcademy(): void;
} {
  const navigator = useNavigator();
  const barrier = useModuleBarrier(machine, 'academy');
  const { items } = useList(barrier ? null : courseListingsByTitle(machine));
  return {
    courseCount: items.length,
    openAcademy: () => navigator.navigate('Academy', { machineId: machine.id }),
  };
}

export default {
  title: 'Decision maps',
  mapCount_one: '{{count}} step-by-step guide',
  mapCount_other: '{{count}} step-by-step guides',
  step: 'Step {{number}}',
  stepCount_one: '{{count}} step',
  stepCount_other: '{{count}} steps',
  version: 'Version {{version}}',
  unavailable: 'Not available for this machine',
  kind: {
    question: 'Question',
    fix: 'Fix',
    orderPart: 'Order part',
    openTicket: 'Open ticket',
    blank: 'Empty',
  },
  state: {
    draft: 'Draft',
    edited: 'Unpublished changes',
    published: 'Published',
    withdrawn: 'Withdrawn',
  },
  list: {
    chooseMachine: 'Which machine has the fault?',
    chooseMachineHint:
      'Choose it above to see the decision maps for its model.',
    empty: 'No decision maps for this model',
    emptyHint:
      'Maps appear here once they are published. Until then, open a ticket from the machine.',
    inProgress: 'In progress',
  },
  runner: {
    finish: 'Finish',
    restart: 'Start again',
    enlargeImage: 'Enlarge the image',
    superseded:
      'A newer version has been published. Finish this run, or start again to use the new version.',
    withdrawn:
      'This map has been withdrawn, so its steps may no longer be right. If in doubt, stop and open a ticket.',
    cannotOrder:
      'Parts for this machine cannot be ordered in the app. Open a ticket to ask for this one.',
  },
  run: {
    title: 'Decision map run',
    user: 'Run by',
    finishedAt: 'Finished',
    path: 'Path taken',
  },
  ticket: {
    heading:
      'Steps taken in the decision map “{{title}}”, version {{version}}:',
    outcome: 'Outcome: {{text}}',
  },
  drafts: {
    title: 'Edit decision maps',
    add: 'New decision map',
    empty: 'No decision maps yet',
    emptyHint:
      'A map leads an operator from a symptom to a fix, a part or a ticket. Start with your most frequent fault.',
  },
  form: {
    title: 'Title',
    titleHint: 'Name the symptom as an operator would, such as “No pressure”.',
    create: 'Create',
  },
  editor: {
    title: 'Edit decision map',
    addStep: 'Add a step',
    rename: 'Rename',
    publish: 'Publish',
    publishTitle: 'Publish version {{version}}?',
    publishMessage:
      'New runs will use it. Runs that have begun finish on their own version.',
    withdraw: 'Withdraw',
    withdrawTitle: 'Withdraw this map?',
    withdrawMessage:
      'Nobody can start it until you publish it again. A phone that is offline keeps it until it reconnects.',
    deleteTitle: 'Delete this map?',
    deleteMessage:
      'Its steps and images are deleted for good. Its runs stay in the machines’ history.',
  },
  node: {
    kind: 'Kind of step',
    text: 'Instruction',
    blankText: 'No instruction yet',
    part: 'Part',
    image: 'Image',
    addImage: 'Add an image',
    removeImage: 'Remove the image',
    start: 'Start',
    makeStart: 'Start the map at this step',
    answers: 'Answers',
    answersHint: 'A plain instruction needs only one.',
    yes: 'Yes',
    no: 'No',
    answer: 'Answer {{number}}',
    addAnswer: 'Add an answer',
    removeAnswer: 'Remove answer {{number}}',
    target: 'Answer {{number}} leads to',
    newTarget: 'A new step',
    deletedTarget: 'A deleted step',
    delete: 'Delete this step',
    deleteTitle: 'Delete this step?',
    deleteMessage:
      'Answers that lead here will need another step before you can publish.',
    deleted: 'A colleague has deleted this step. Saving restores it.',
  },
  flag: {
    danglingLink: 'Broken link',
    unreachable: 'Never reached',
    closedLoop: 'Endless loop',
  },
  problem: {
    title_one: '{{count}} problem to solve first',
    title_other: '{{count}} problems to solve first',
    hint: 'Choose a problem to open its step.',
    blank: 'Step {{number}} is empty.',
    danglingLink:
      'In step {{number}}, the answer “{{label}}” leads to a deleted step.',
    unreachable: 'Step {{number}} cannot be reached from the start.',
    closedLoop_one: 'Step {{numbers}} leads only to itself.',
    closedLoop_other: 'Steps {{numbers}} form a loop with no way out.',
  },
  overview: {
    title: 'Overview',
    partial:
      'The map goes on at the dashed steps. Choose one to see what follows.',
    toStart: 'Back to the start',
  },
  trial: {
    title: 'Trial run',
    hint: 'This tries the draft. Nothing is logged.',
    end: 'End the trial run',
  },
  refusals: {
    mapHasProblems:
      'The map cannot be published yet. Check these steps: {{steps}}.',
    mapIsPublished: 'Withdraw the map before you delete it.',
    mapTooLarge:
      'This map has more than {{limit}} steps or too much text. Split it into several maps.',
    notAnImage: '{{name}} is not a supported image. Use JPEG or PNG.',
    pathNotInMap:
      'These answers do not lead to an outcome in version {{version}} of the map. Run the map again.',
    startNodeRequired:
      'The map starts at this step. Make another step the start first.',
  },
  validation: {
    duplicateLabel: 'Another answer has the same text.',
  },
};

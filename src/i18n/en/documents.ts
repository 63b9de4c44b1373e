export default {
  title: 'Documents',
  document: 'Document',
  upload: 'Upload a manual',
  pages_one: '{{count, number}} page',
  pages_other: '{{count, number}} pages',
  revision: 'Revision {{number}}',
  list: {
    allModels: 'All models',
    empty: 'No documents yet',
    emptyForModel: 'No documents for this model',
    uploadFirst:
      'Upload a manual as a PDF. Operators can then read it and ask it questions.',
    askAdmin: 'An admin can upload manuals here.',
  },
  state: { pending: 'Indexing', indexed: 'Indexed', failed: 'Failed' },
  replacementState: {
    pending: 'Indexing new revision',
    failed: 'New revision failed',
  },
  progress: {
    waiting: 'Opening the file…',
    reading: '{{read, number}} of {{pages, number}} pages read',
    finishing: 'Building the search index…',
    hint: 'You can leave this screen. Scanned pages take a few seconds each.',
  },
  failure: {
    title: '{{name}} could not be indexed',
    notPdf: 'The file is not a PDF.',
    passwordProtected: 'The PDF needs a password. Upload a copy without one.',
    damaged: 'The PDF is damaged. Export or download it again.',
    tooLarge: 'The PDF is larger than 100 MB. Split it into parts.',
    tooManyPages: 'The PDF has more than 3,000 pages. Split it into parts.',
    nothingSearchable:
      'No text could be read on any page. Upload a PDF with text, or a sharper scan.',
    libraryFull:
      'One of its models has too many documents and articles. Delete some, then try again.',
    stuck:
      'Indexing broke off each time. Try again, or split the PDF into parts.',
    stuckAt:
      'Reading broke off each time near page {{page}}. Export the PDF again, or leave that page out.',
  },
  audience: {
    label: 'Who can read it',
    everyone: 'Everyone',
    staff: 'Staff only',
    customer: 'One customer',
    machines: 'Listed machines',
  },
  audienceHint: {
    everyone: 'Staff, and every customer with a machine of these models.',
    staff: 'Customers never see it, not even in answers.',
    customer: 'Staff, and this customer for their machines of these models.',
    machines: 'Staff, and the owners of these machines.',
  },
  form: {
    edit: 'Edit document',
    file: 'PDF file',
    chooseFile: 'Choose a file',
    fileHint: 'Up to 100 MB and 3,000 pages.',
    noFile: 'Choose a PDF.',
    name: 'Title',
    nameHint: 'Shown with every answer that cites it.',
    machines: 'Machines',
    submit: 'Upload',
    resume: 'Resume upload',
    uploading: 'Uploading',
    uploaded: '{{sent}} of {{size}} uploaded',
  },
  detail: {
    open: 'Open the manual',
    models: 'Models',
    file: 'File',
    published: 'Published',
    stillAnswers:
      'Revision {{number}} keeps answering until a new one is indexed.',
    unsearchable_one: '{{count, number}} page cannot be searched',
    unsearchable_other: '{{count, number}} pages cannot be searched',
    unsearchablePages_one:
      'No text could be read on page {{pages}}. It can be viewed, but gives no answers.',
    unsearchablePages_other:
      'No text could be read on pages {{pages}}. They can be viewed, but give no answers.',
    scanned_one: '{{count, number}} page was read from a scan',
    scanned_other: '{{count, number}} pages were read from a scan',
    scannedPages_one:
      'Values on page {{pages}} may be misread. Answers from it say so.',
    scannedPages_other:
      'Values on pages {{pages}} may be misread. Answers from them say so.',
    earlier: 'Superseded revisions',
    keepPublished: 'Keep revision {{number}}',
  },
  replace: {
    action: 'Upload a new revision',
    other: 'Choose another file',
    title: 'Replace with {{name}}?',
    message:
      'Once it is indexed, it answers in place of the current revision, and passages pinned from that one are withdrawn.',
  },
  remove: {
    action: 'Delete document',
    title: 'Delete “{{title}}”?',
    message:
      'It stops answering at once, and its file is deleted. This cannot be undone.',
  },
  copy: { current: 'Available offline', superseded: 'Offline copy superseded' },
  viewer: {
    title: 'Manual',
    opening: 'Opening the manual…',
    pageOf: 'Page {{page}} of {{pages}}',
    goTo: 'Go to page',
    go: 'Go',
    pageNumber: 'Page number',
    pageRange: 'Enter a number from 1 to {{pages}}.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    showPassage: 'Back to the cited passage',
    share: 'Share',
    search: 'Search this manual',
    endSearch: 'End search',
    searching: 'Searching…',
    match: '{{current, number}} of {{total, number}}',
    noMatch: 'No matches',
    next: 'Next match',
    previous: 'Previous match',
    superseded: 'This copy is superseded. Its values may no longer be right.',
    openNewest: 'Open the new revision',
    connectForNewest: 'Connect to open the new revision.',
    citedEarlier:
      'The cited revision is superseded. This is the current one, so the passage may have moved or changed.',
    notKept: 'This manual could not be saved for offline use.',
    interrupted: 'Some pages could not be loaded. Check your connection.',
    offline:
      'This manual is not saved on this device. Open it once while online, and it stays available.',
    unavailable: 'This manual is not available',
    failed:
      'The manual could not be shown. Try again, or share it to open it in another app.',
  },
  refusals: {
    libraryFull:
      'There is no room for more documents or articles. Delete some that are no longer needed.',
    machineOfOtherModel:
      '{{serial}} is not one of the chosen models. Add its model or remove the machine.',
    tooManyReaders:
      'Too many machines are listed for so many models. Remove the models that none of them belongs to.',
    indexStateChanged:
      'This document has changed in the meantime. Check its state.',
  },
  validation: { chooseOne: 'Choose one.', chooseSome: 'Choose at least one.' },
};

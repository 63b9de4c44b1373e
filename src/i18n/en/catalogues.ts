export default {
  title: 'Parts catalogue',
  listTitle: 'Parts catalogues',
  create: 'Create a parts catalogue',
  entryHint: 'Find a part and order it',
  cartCount_one: '{{count}} part, not ordered yet',
  cartCount_other: '{{count}} parts, not ordered yet',
  locked: 'Parts are not available',
  missing: 'No catalogue for this model',
  missingHint: 'Open the cart to order by part number.',
  noModelsHint: 'Each catalogue belongs to a model. Add the model first.',
  fitted: '{{quantity, number}} fitted',
  openSheet: 'See price and order',
  enquire: 'Ask for this part',
  noNumberHint:
    'This part has no part number yet. Open a ticket, and the service team will identify it.',
  enquiryTitle: 'Part needed: {{name}}',
  notSold: 'That part is not sold as a spare.',
  view: {
    mesh: '3D view',
    picture: 'Picture',
    explode: 'Explode',
    fitAll: 'Show the whole machine',
    fitSelection: 'Zoom to the selection',
    failed:
      'This device could not draw the 3D view. Every part is in the list.',
    notLoaded:
      'The 3D view could not be downloaded. Every part is in the list.',
  },
  state: {
    draft: 'Not published',
    edited: 'Unpublished changes',
    published: 'Published',
  },
  itemState: {
    matched: 'Matched',
    suggested: 'Suggested',
    unmatched: 'No number',
    hidden: 'Hidden',
  },
  source: {
    title: '3D view or picture',
    hint: {
      none: 'Upload one STEP, glTF or GLB file of up to {{megabytes}} MB. Customers never get the file itself. Without CAD, use a drawing or photo.',
      mesh: 'A new revision keeps your matches.',
      picture: 'Open a part below to mark it on the picture.',
    },
    addCad: 'Upload CAD file',
    replaceCad: 'Upload new revision',
    addPicture: 'Add picture',
    replacePicture: 'Replace picture',
    converting: 'Converting',
    stage: {
      queued: 'Waiting to start. You can leave this page.',
      reading: 'Reading the assemblies.',
      meshing: 'Building each part in 3D. A large file takes some minutes.',
      packing: 'Saving the view and looking up part numbers.',
    },
    failed: '{{name}} was not converted',
    unchanged: 'The catalogue is unchanged.',
  },
  editor: {
    parts: 'Parts',
    all: 'All',
    emptyHint: 'Upload a CAD file, or add parts one by one.',
    preview: 'Preview',
    suggested_one: '{{count}} CAD name agrees with a part number.',
    suggested_other: '{{count}} CAD names agree with part numbers.',
    acceptAll: 'Accept all',
    unmatched_one:
      '{{count}} part has no number. Customers see its CAD name and cannot order it.',
    unmatched_other:
      '{{count}} parts have no number. Customers see their CAD names and cannot order them.',
    suggest: 'Find matches',
    noSuggestions:
      'No CAD name agrees with a part number. Open each part to choose one.',
  },
  item: {
    assembly: 'Assembly',
    assemblyHint: 'Choose a part only if you sell this assembly whole.',
    unmatch: 'Remove the match',
    hide: 'Not sold',
    hideHint: 'Hides it from the list. The 3D view still shows it in grey.',
    hideAssemblyHint:
      'Hides it and its parts from the list. The 3D view still shows them in grey.',
    quantity: 'Quantity in the machine',
    invalidQuantity: 'Enter a whole number from 1 to {{limit, number}}.',
    remove: 'Remove from the catalogue',
  },
  hotspots: {
    title: 'Mark on the picture',
    hint: 'Tap where the part is. Tap a blue mark to remove it.',
    done: 'Done',
    marked: 'On the picture',
    unmarked: 'Not on the picture',
  },
  action: {
    publish: {
      label: 'Publish',
      title: 'Publish this catalogue?',
      message: 'Customers with this model see it at once.',
    },
    withdraw: {
      label: 'Withdraw',
      title: 'Withdraw this catalogue?',
      message: 'Customers no longer see it. You can publish it again.',
    },
    removeView: {
      label: 'Remove view',
      title: 'Remove the view from the draft?',
      message:
        'Its CAD parts or marks go with it. Parts that you added yourself stay.',
    },
    delete: {
      label: 'Delete',
      title: 'Delete this catalogue?',
      message:
        'The draft, its matches and the published catalogue are deleted. Parts and orders stay.',
    },
  },
  refusals: {
    cadUnknownFormat:
      'This is not a STEP, glTF 2 or GLB file. Export it in one of these formats.',
    cadTruncated:
      'The file is cut off before its end. Export or copy it again.',
    cadDamaged: 'The file cannot be read. Export it again. Detail: {{detail}}',
    cadExternalFiles:
      'The file refers to other files or addresses. Export it as a single GLB file.',
    cadNoGeometry:
      'The file holds no readable solids or surfaces. Export the whole assembly into one file.',
    cadTooManyParts:
      'The file holds more than {{limit, number}} parts and assemblies. Leave out small parts.',
    cadTooDeep:
      'Assemblies are nested more than {{limit}} levels deep, or contain themselves.',
    cadTooDetailed:
      'The model has more than {{limit, number}} triangles. Export a simplified one.',
    cadTimeout:
      'The conversion took more than {{minutes}} minutes. Export a simplified model.',
    cadInterrupted:
      'The conversion stopped several times. Try again, or export a simplified model.',
    catalogueTooLarge:
      'The catalogue would be too large. It holds up to {{itemCount, number}} different parts in {{nodeCount, number}} rows, and fewer if names are long.',
    catalogueEmpty: 'Add a part, or show a hidden one, before you publish.',
    partAlreadyListed: '{{number}} is already in this catalogue.',
    tooManyHotspots: 'A part can have at most {{limit}} marks.',
  },
};

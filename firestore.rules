rules_version = '2';

// Every document has one owner: a user, or the server. Whatever is not allowed
// here is denied, so a collection with no entry belongs to the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function stored(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // Read from the user's document and not the token, so that a change holds at once.
    function me() {
      return stored('users', request.auth.uid);
    }

    function isMe(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // The same test as isSessionRevoked on the server.
    function hasValidSession(user) {
      let revocation = user.get('revocation', null);
      let signedInAt = request.auth.token.get('signedInAt', request.auth.token.auth_time * 1000);
      return revocation == null || signedInAt >= revocation.at
        || signedInAt == revocation.keptSignInAt;
    }

    function isActive() {
      return request.auth != null && me().active == true && hasValidSession(me());
    }

    function memberFor(record) {
      return isActive() && me().orgId != null && me().orgId == record.orgId;
    }

    function staffFor(record) {
      return memberFor(record) && me().role in ['admin', 'agent'];
    }

    function adminFor(record) {
      return memberFor(record) && me().role == 'admin';
    }

    function customerFor(record) {
      return memberFor(record) && me().role == 'customer'
        && me().customerId != null && me().customerId == record.customerId;
    }

    function staffOrCustomerFor(record) {
      return staffFor(record) || customerFor(record);
    }

    function inAudienceOf(record) {
      return staffFor(record) || (customerFor(record) && record.audience == 'everyone');
    }

    function myOrganization() {
      return stored('organizations', me().orgId);
    }

    function isOn(module) {
      return module in myOrganization().enabledModules;
    }

    // The entitlement exists only while the customer has a confirmed machine of the model.
    function entitledTo(module, modelId) {
      let plans = stored('entitlements', me().customerId + '_' + modelId).machinesByPlan.keys();
      return isOn(module) && plans.size() > 0
        && (module in myOrganization().freeModules
          || plans.hasAny(myOrganization().plansByModule.get(module, [])));
    }

    function isCovered(module, machine) {
      return machine.state == 'active'
        && (module in myOrganization().freeModules
          || machine.subscriptionId in myOrganization().plansByModule.get(module, []));
    }

    // The same test as moduleBarrier on the server.
    function canUseModule(module, machineId) {
      let machine = stored('machines', machineId);
      return isOn(module) && (staffFor(machine)
        || (customerFor(machine) && isCovered(module, machine)));
    }

    function canReadModuleRecord(module, record) {
      return (staffFor(record) && isOn(module))
        || (customerFor(record) && canUseModule(module, record.machineId));
    }

    // The same test as loadActiveCall on the server. The machine's plan limits staff too.
    function isInCall(sessionId) {
      let session = stored('arSessions', sessionId);
      let machine = stored('machines', session.machineId);
      return staffOrCustomerFor(session) && session.status == 'active'
        && request.auth.uid in session.userIds && isOn('remoteSupport')
        && machine.customerId == session.customerId && isCovered('remoteSupport', machine);
    }

    function incoming() {
      return request.resource.data;
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(fields) {
      return incoming().keys().hasOnly(fields) && incoming().keys().hasAll(fields);
    }

    function isText(value, longest) {
      return value is string && value.trim().size() > 0 && value.size() <= longest;
    }

    // A user's own note on a ticket that they can see, under the id USER_TICKET.
    function isMyMarkOnTicket(id) {
      return isMe(incoming().userId) && memberFor(incoming())
        && id == incoming().id && id == incoming().userId + '_' + incoming().ticketId
        && staffOrCustomerFor(stored('tickets', incoming().ticketId));
    }

    // Owned by a user

    match /users/{id} {
      allow get: if isMe(id) && (resource == null || hasValidSession(resource.data));
      allow read: if staffFor(resource.data);
      allow update: if isMe(id) && isActive() && changesOnly(['displayName', 'language'])
        && isText(incoming().displayName, 120) && isText(incoming().language, 35);
    }

    match /profiles/{id} {
      allow read: if staffOrCustomerFor(resource.data);
      allow get: if memberFor(resource.data) && resource.data.role != 'customer';
      allow update: if isMe(id) && isActive() && changesOnly(['displayName'])
        && isText(incoming().displayName, 120);
    }

    match /alerts/{id} {
      allow read: if isMe(resource.data.userId) && inAudienceOf(resource.data);
      allow update: if isMe(resource.data.userId) && memberFor(resource.data)
        && changesOnly(['read']) && incoming().read is bool;
    }

    match /alertPreferences/{id} {
      function isCategoryList(value) {
        return value is list && value.size() <= 5
          && value.hasOnly(['urgent', 'messages', 'tickets', 'deadlines', 'machines']);
      }

      allow read: if isMe(resource.data.userId) && isActive();
      allow create, update: if isMe(id) && isActive()
        && hasExactly(['id', 'userId', 'device', 'email', 'sms'])
        && incoming().id == id && incoming().userId == id
        && isCategoryList(incoming().device) && isCategoryList(incoming().email)
        && isCategoryList(incoming().sms);
    }

    match /readMarks/{id} {
      allow get: if isActive() && isMe(id.split('_')[0]);
      allow list: if isMe(resource.data.userId) && memberFor(resource.data);
      allow create, update: if isMyMarkOnTicket(id)
        && hasExactly(['id', 'orgId', 'userId', 'ticketId', 'readThrough'])
        && incoming().readThrough is int;
    }

    match /presence/{id} {
      allow read: if staffFor(resource.data);
      allow create, update: if isMyMarkOnTicket(id)
        && hasExactly(['id', 'orgId', 'userId', 'ticketId', 'typing', 'seenAt'])
        && incoming().typing is bool && incoming().seenAt is int
        && incoming().seenAt <= request.time.toMillis() + 60000;
      allow delete: if isActive() && isMe(id.split('_')[0]);
    }

    match /arSignals/{id} {
      function isStringUpTo(value, maxLength) {
        return value is string && value.size() <= maxLength;
      }

      function isPastInstant(value) {
        return value is int && value <= request.time.toMillis() + 60000;
      }

      allow read: if isInCall(resource.data.sessionId);
      allow create, update: if isMe(incoming().userId) && isInCall(incoming().sessionId)
        && id == incoming().id && id == incoming().sessionId + '_' + incoming().userId
        && hasExactly(['id', 'sessionId', 'userId', 'connectionId', 'offerId', 'sdp',
          'candidates', 'joinedAt', 'seenAt'])
        && isStringUpTo(incoming().connectionId, 64) && isStringUpTo(incoming().offerId, 64)
        && isStringUpTo(incoming().sdp, 32000) && isStringUpTo(incoming().candidates, 20000)
        && isPastInstant(incoming().joinedAt) && isPastInstant(incoming().seenAt);
    }

    // Owned by the server: organisation and machines

    match /organizations/{id} {
      allow get: if memberFor({ 'orgId': id });
    }

    match /invites/{id} {
      allow read: if adminFor(resource.data);
    }

    match /customers/{id} {
      allow read: if staffOrCustomerFor(resource.data);
    }

    match /contacts/{id} {
      allow read: if staffFor(resource.data);
    }

    match /machineModels/{id} {
      allow read: if memberFor(resource.data);
    }

    match /machines/{id} {
      allow read: if staffOrCustomerFor(resource.data);
    }

    match /entitlements/{id} {
      allow read: if customerFor(resource.data);
    }

    match /historyEvents/{id} {
      allow read: if inAudienceOf(resource.data);
    }

    match /slaPolicies/{id} {
      allow read: if staffFor(resource.data);
    }

    match /subscriptions/{id} {
      allow read: if staffFor(resource.data);
    }

    // Owned by the server: tickets

    match /tickets/{id} {
      allow read: if staffOrCustomerFor(resource.data);
    }

    match /ticketMessages/{id} {
      allow read: if inAudienceOf(resource.data);
    }

    match /ticketInternals/{id} {
      allow read: if staffFor(resource.data);
    }

    match /triageItems/{id} {
      allow read: if inAudienceOf(resource.data);
    }

    match /mailOriginals/{id} {
      allow get: if inAudienceOf(resource.data);
    }

    // Its password and intake secret are in mailboxSecrets, which has no rule.
    match /mailboxes/{id} {
      allow read: if staffFor(resource.data);
    }

    match /savedReplies/{id} {
      allow read: if staffFor(resource.data);
    }

    // Owned by the server: API, sensors and work orders

    match /importRuns/{id} {
      allow read: if adminFor(resource.data);
    }

    match /importBatches/{id} {
      allow read: if adminFor(resource.data);
    }

    match /erasures/{id} {
      allow read: if adminFor(resource.data);
    }

    match /dataExports/{id} {
      allow read: if isMe(resource.data.userId) && memberFor(resource.data);
    }

    match /apiKeys/{id} {
      allow read: if adminFor(resource.data);
    }

    match /limitSets/{id} {
      allow read: if staffFor(resource.data) && isOn('iot');
    }

    match /machineTelemetry/{machineId} {
      allow get: if canUseModule('iot', machineId);
    }

    match /alarms/{id} {
      allow read: if canReadModuleRecord('iot', resource.data);
    }

    match /workOrders/{id} {
      allow read: if canReadModuleRecord('maintenance', resource.data);
    }

    match /maintenancePlans/{id} {
      allow read: if canReadModuleRecord('maintenance', resource.data);
    }

    match /modelPlans/{id} {
      allow read: if staffFor(resource.data) && isOn('maintenance');
    }

    // Owned by the server: parts and orders

    function canReadPart(part) {
      return staffFor(part) && (isOn('parts') || isOn('maintenance'));
    }

    // Customers get prices and stock from the server, which checks the machine's plan.
    match /parts/{id} {
      allow read: if canReadPart(resource.data);
    }

    match /stockMovements/{id} {
      allow read: if canReadPart(stored('parts', resource.data.partId));
    }

    match /orders/{id} {
      allow read: if inAudienceOf(resource.data) && isOn('parts');
    }

    // Its signing secret is in erpSecrets, which has no rule.
    match /erpEndpoints/{id} {
      allow read: if adminFor(resource.data);
    }

    match /webhookDeliveries/{id} {
      allow read: if staffFor(resource.data);
    }

    // Owned by the server: on-call and SMS

    match /onCallShifts/{id} {
      allow read: if staffFor(resource.data) && isOn('onCall');
    }

    match /smsNumbers/{id} {
      allow read: if isMe(resource.data.userId) && isActive();
    }

    // Owned by the server: decision maps and academy

    function canReadModelContent(module, record) {
      return (staffFor(record) && isOn(module))
        || (memberFor(record) && me().role == 'customer' && entitledTo(module, record.modelId));
    }

    match /cadConversions/{id} {
      allow read: if adminFor(resource.data) && isOn('parts');
    }

    match /catalogueDrafts/{id} {
      allow read: if adminFor(resource.data) && isOn('parts');
    }

    match /catalogues/{id} {
      allow read: if canReadModelContent('parts', resource.data);
    }

    match /mapDrafts/{id} {
      allow read: if adminFor(resource.data) && isOn('decisionMaps');
    }

    match /decisionMaps/{id} {
      allow read: if canReadModelContent('decisionMaps', resource.data);
    }

    match /mapRuns/{id} {
      allow get: if canReadModuleRecord('decisionMaps', resource.data);
    }

    // Holds the quiz key. Learners, agents among them, read courseListings.
    match /courses/{id} {
      allow read: if adminFor(resource.data) && isOn('academy');
    }

    match /courseListings/{id} {
      allow read: if canReadModelContent('academy', resource.data);
    }

    match /enrolments/{id} {
      allow read: if memberFor(resource.data) && isOn('academy')
        && (isMe(resource.data.userId) || staffFor(resource.data));
    }

    // Owned by the server: remote support

    match /arSessions/{id} {
      allow read: if staffOrCustomerFor(resource.data) && isOn('remoteSupport');
    }

    match /arCaptions/{id} {
      allow read: if isInCall(resource.data.sessionId);
    }

    // Owned by the server: manuals and knowledge base

    match /documents/{id} {
      allow read: if staffFor(resource.data) && isOn('manuals');
    }

    match /kbArticles/{id} {
      allow read: if staffFor(resource.data) && isOn('knowledge');
    }

    // How customers find documents and articles: one listing per model and circle of readers.
    match /listings/{id} {
      function isListedForMe(listing) {
        return memberFor(listing) && me().role == 'customer'
          && entitledTo(listing.module, listing.modelId)
          && (listing.reader in ['everyone', me().customerId] || isMyMachine(listing.reader));
      }

      function isMyMachine(machineId) {
        let machine = stored('machines', machineId);
        return customerFor(machine) && machine.state == 'active';
      }

      allow read: if isListedForMe(resource.data);
    }

    match /conversations/{id} {
      allow read: if isMe(resource.data.userId) && staffOrCustomerFor(resource.data) && isOn('manuals');
    }

    match /chatTurns/{id} {
      allow read: if isMe(resource.data.userId) && staffOrCustomerFor(resource.data) && isOn('manuals');
    }

    match /questionGroups/{id} {
      allow read: if staffFor(resource.data) && isOn('manuals');
    }

    match /pins/{id} {
      allow read: if staffFor(resource.data) && isOn('manuals');
    }

    match /glossaryTerms/{id} {
      allow read: if staffFor(resource.data) && isOn('manuals');
    }
  }
}

rules_version = '2';

// Everything that is not allowed here is denied. Each document accepts exactly its listed fields,
// so no client can write a role, a plan or any other entitlement.
// The limits mirror src/domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isSafeInteger(value, minimum) {
      return isIntegerBetween(value, minimum, 9007199254740991);
    }

    function isAmount(value, minimum) {
      return isIntegerBetween(value, minimum, 99999999999);
    }

    function hasOneAmount(deposit, deduction) {
      return isAmount(deposit, 0) && isAmount(deduction, 0) && (deposit > 0) != (deduction > 0);
    }

    function isText(value, minimumLength, maximumLength) {
      return value is string && value.size() >= minimumLength && value.size() <= maximumLength;
    }

    function isUuid(value) {
      return value is string && value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function isOptionalUuid(value) {
      return value == null || isUuid(value);
    }

    function isDate(value) {
      return value is string
        && value.matches('(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // A missing field fails its own check, because reading it is an error.
    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['updatedAt', 'deleted', 'revision']));
    }

    function isAccount(data) {
      return hasOnlyFields(data, ['name', 'type', 'openingBalance', 'notes', 'createdAt'])
        && isText(data.name, 1, 60)
        && data.type in ['checking', 'savings', 'creditCard', 'cash', 'other']
        && isAmount(data.openingBalance, -99999999999)
        && isText(data.notes, 0, 5000)
        && isSafeInteger(data.createdAt, 0);
    }

    function isTransaction(data) {
      return hasOnlyFields(data, [
          'accountId', 'position', 'positionUpdatedAt', 'date', 'description', 'deposit',
          'deduction', 'pending', 'reconciled', 'billPaymentId'
        ])
        && isUuid(data.accountId)
        && isSafeInteger(data.position, -9007199254740991)
        && isSafeInteger(data.positionUpdatedAt, 0)
        && isDate(data.date)
        && isText(data.description, 0, 120)
        && hasOneAmount(data.deposit, data.deduction)
        && data.pending is bool
        && data.reconciled is bool
        && !(data.pending && data.reconciled)
        && isOptionalUuid(data.billPaymentId);
    }

    function isQuickfillEntry(data) {
      return hasOnlyFields(data, [
          'description', 'lastDeposit', 'lastDeduction', 'lastTransactionId', 'useCount',
          'lastUsedAt'
        ])
        && isText(data.description, 1, 120)
        && hasOneAmount(data.lastDeposit, data.lastDeduction)
        && isUuid(data.lastTransactionId)
        && isSafeInteger(data.useCount, 1)
        && isSafeInteger(data.lastUsedAt, 0);
    }

    function isBill(data) {
      return hasOnlyFields(data, [
          'payee', 'amountDue', 'nextDueDate', 'recurrence', 'anchorDay', 'notes', 'active'
        ])
        && isText(data.payee, 1, 60)
        && isAmount(data.amountDue, 1)
        && isDate(data.nextDueDate)
        && data.recurrence in ['none', 'weekly', 'biweekly', 'monthly', 'quarterly', 'yearly']
        && isIntegerBetween(data.anchorDay, 1, 31)
        && isText(data.notes, 0, 5000)
        && data.active is bool;
    }

    function isBillPayment(data) {
      return hasOnlyFields(data, [
          'billId', 'date', 'amount', 'cycleDueDate', 'accountId', 'transactionId'
        ])
        && isUuid(data.billId)
        && isDate(data.date)
        && isAmount(data.amount, 1)
        && isDate(data.cycleDueDate)
        && isOptionalUuid(data.accountId)
        && isOptionalUuid(data.transactionId);
    }

    function isRecord(collectionName, data) {
      return isSafeInteger(data.updatedAt, 0)
        && data.deleted is bool
        && isSafeInteger(data.revision, resource == null ? 1 : resource.data.revision + 1)
        && (
          (collectionName == 'accounts' && isAccount(data))
          || (collectionName == 'transactions' && isTransaction(data))
          || (collectionName == 'quickfill' && isQuickfillEntry(data))
          || (collectionName == 'bills' && isBill(data))
          || (collectionName == 'billPayments' && isBillPayment(data))
        );
    }

    function isHead(data) {
      return data.keys().hasOnly(['revision', 'generationId'])
        && data.revision is int
        && isUuid(data.generationId);
    }

    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      allow get, delete: if isOwner();

      // Only a device that has read every earlier batch knows the next revision.
      allow create: if isOwner()
        && isHead(request.resource.data)
        && request.resource.data.revision == 1;
      allow update: if isOwner()
        && isHead(request.resource.data)
        && request.resource.data.revision == resource.data.revision + 1
        && request.resource.data.generationId == resource.data.generationId;

      match /{collectionName}/{recordId} {
        allow read, delete: if isOwner()
          && collectionName in ['accounts', 'transactions', 'quickfill', 'bills', 'billPayments'];
        allow create, update: if isOwner()
          && isUuid(recordId)
          && isRecord(collectionName, request.resource.data);
      }
    }
  }
}

export const errors = {
  connection: 'No connection. Try again when you have signal.',
  unexpected: 'That did not work. Check that the phone has free space and try again.',
  crash: {
    title: 'This screen stopped working',
    message: 'Everything you saved is still on this phone.',
    action: 'Back to the start',
  },
  checkFields: 'Check the marked fields.',
  availableQty: 'The stack holds {{qty}}.',
  stackEmpty: 'Nothing is left in {{name}}.',
  stockRemaining_one: 'Only {{qty}} is left in {{name}}.',
  stockRemaining_other: 'Only {{qty}} are left in {{name}}.',
  byCode: {
    malformed_request: 'The server did not understand the request. Update the app.',
    invalid_token: 'Please sign in again.',
    invalid_credentials: 'The e-mail or password is wrong.',
    permission_denied: 'You do not have permission for this. Ask the owner.',
    not_a_member: 'You are no longer in this group.',
    not_found: 'This record no longer exists.',
    payload_too_large: 'This entry is too large to send.',
    validation_failed: 'Some of the values are not allowed.',
    already_exists: 'This has already been saved.',
    invalid_state: 'The record has changed, so this is no longer possible.',
    insufficient_stock: 'There is not enough stock.',
    has_linked_records: 'Other records use this one. Archive it instead.',
    invalid_geometry: 'This boundary cannot be used.',
    parcels_not_touching: 'These parcels do not share an edge.',
    ownership_transfer_required: 'Hand the group to another member first.',
    too_many_requests: 'Too many tries. Wait 15 minutes and try again.',
    internal_error: 'The server had a problem. Try again shortly.',
  },
  byFieldCode: {
    required: 'This is needed.',
    invalid_value: 'This value is not allowed.',
    invalid_text: 'This has a character that cannot be saved. Type it again.',
    invalid_email: 'Enter a full e-mail address.',
    invalid_date: 'Choose a valid date.',
    invalid_number: 'Enter a number, such as 12.5.',
    ambiguous_number: 'This can be read two ways. Use a dot for decimals and no comma.',
    too_many_decimals: 'Use fewer decimal places.',
    too_short: 'This is too short.',
    too_long: 'This is too long.',
    too_large: 'This number is too large.',
    must_be_positive: 'Enter more than 0.',
    must_be_negative: 'Enter less than 0.',
    must_not_be_zero: 'This cannot be 0.',
    not_found: 'This no longer exists. Choose another.',
    already_exists: 'This already exists.',
    locked: 'This cannot change, because other records depend on it.',
    in_future: 'This cannot be in the future.',
  },
  byField: {
    email: {
      already_exists: 'This e-mail already has an account. Sign in instead.',
    },
    password: {
      too_short: 'Use at least 8 characters.',
    },
    currentPassword: {
      invalid_value: 'This is not your current password.',
    },
    code: {
      too_short: 'The code has 8 digits.',
      too_long: 'The code has 8 digits.',
      invalid_value: 'This code is wrong or has expired. Use the latest one, or ask for a new one.',
    },
    emergencyNumber: {
      invalid_value: 'Enter a phone number, such as 112.',
    },
    timeZone: {
      invalid_value: 'This phone does not know this time zone. Choose a nearby city.',
    },
    currency: {
      locked: 'The currency cannot change after the first charge or payment.',
      invalid_value: 'Enter three letters, such as TRY or EUR.',
    },
    inviteCode: {
      too_short: 'The code has 6 letters and digits.',
      too_long: 'The code has 6 letters and digits.',
      not_found: 'No group has this code. Check it with the owner.',
    },
    end: {
      end_before_start: 'The season cannot end before it starts.',
    },
    geometry: {
      too_few_vertices: 'A parcel needs at least 3 different corners.',
      too_many_vertices: 'A parcel can have at most 5,000 corners.',
      self_intersection: 'The boundary crosses itself.',
      area_too_small: 'The corners enclose no area.',
      coordinates_out_of_range: 'The corners are too far apart for one field.',
    },
    parcelIds: {
      farmer_mismatch: 'The parcels must belong to the same farmer.',
    },
    destId: {
      same_as_source: 'A load cannot go to the stack it came from.',
      product_mismatch: 'That stack holds a different product.',
    },
    productId: {
      product_mismatch: 'The source has a different product.',
    },
    unit: {
      product_mismatch:
        'The job’s product changed, and is now counted in another unit. Ask a manager which job this belongs to.',
    },
    tareKg: {
      tare_not_below_gross: 'The tare must be less than the gross weight.',
    },
    grossKg: {
      weighing_required: 'This load is priced per tonne. Weigh it first.',
    },
    expectedQty: {
      stock_changed: 'The stock changed after you counted.',
    },
  },
};

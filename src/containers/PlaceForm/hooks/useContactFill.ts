import { useState } from 'react';
import type { FormikProps } from 'formik';

import type { Coordinates } from '../../../models/coordinates';
import type { PlaceFormValues } from '../../../models/placeForm';
import type { Contact, ContactAddress } from '../../../services/Contacts';

export interface ContactSelection {
  contact: Contact;
  /** Undefined for a contact without an address. */
  address: ContactAddress | undefined;
  /** Null without an address, and when geocoding finds nothing. */
  pin: Coordinates | null;
}

interface ContactFill {
  lastSelection: ContactSelection | null;
  applySelection: (selection: ContactSelection) => void;
}

export function useContactFill({
  values,
  setValues,
  setFieldTouched,
}: FormikProps<PlaceFormValues>): ContactFill {
  const [lastSelection, setLastSelection] = useState<ContactSelection | null>(
    null,
  );

  function applySelection(selection: ContactSelection): void {
    const { contact, pin } = selection;
    // The previous contact's pin must not remain under this contact's name.
    const userPin = values.pin === lastSelection?.pin ? null : values.pin;
    setFieldTouched('pin', true, false);
    setValues({
      ...values,
      name: contact.name,
      contactId: contact.id,
      pin: pin ?? userPin,
    });
    setLastSelection(selection);
  }

  return { lastSelection, applySelection };
}

import { useState, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '../../../components/DiscardSheet';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useBackButton } from '../../../hooks/useBackButton';
import { useContactFill } from '../hooks/useContactFill';
import type { PlaceForm } from '../hooks/usePlaceForm';
import { CodesSection } from './codes/CodesSection';
import { DetailsSection } from './details/DetailsSection';
import { ContactPicker } from './name/ContactPicker';
import { NameSection } from './name/NameSection';
import { PinSection } from './pin/PinSection';

/** Keeps a code field's error and keys above the footer and the keyboard. */
const KEYBOARD_OFFSET = 180;

interface PlaceFormLayoutProps {
  form: PlaceForm;
  mode: 'add' | 'edit';
  title: string;
  backIcon: 'back' | 'close';
  /** Also handles Android's back button. */
  onBack: () => void;
  isAutoLocateEnabled: boolean;
  tabs?: ReactNode;
  footer: ReactNode;
}

/** Shows the form's current section, or the contact picker in its place. */
export function PlaceFormLayout({
  form,
  mode,
  isAutoLocateEnabled,
  tabs,
  footer,
  ...headerProps
}: PlaceFormLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { formik, section } = form;
  const { lastSelection, applySelection } = useContactFill(formik);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  useBackButton(useIsFocused(), () =>
    isPickerOpen ? setIsPickerOpen(false) : headerProps.onBack(),
  );

  return (
    <FormikProvider value={formik}>
      {isPickerOpen ? (
        <ContactPicker
          onSelect={applySelection}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : (
        <Screen fill='surface'>
          <ScreenHeader {...headerProps} />
          {tabs}
          {/* The key makes each section start scrolled to the top. */}
          <ScreenScrollView key={section} keyboardOffset={KEYBOARD_OFFSET}>
            {mode === 'add' && (
              <ScreenIntro
                title={t(`placeForm.${section}.title`)}
                message={t(`placeForm.${section}.message`)}
              />
            )}
            {section === 'name' && (
              <NameSection
                contactSelection={lastSelection}
                onPickContact={() => setIsPickerOpen(true)}
              />
            )}
            {section === 'pin' && (
              <PinSection isAutoLocateEnabled={isAutoLocateEnabled} />
            )}
            {section === 'codes' && (
              <CodesSection minCodeCount={mode === 'add' ? 1 : 0} />
            )}
            {section === 'details' && <DetailsSection />}
          </ScreenScrollView>
          {footer}
        </Screen>
      )}
      <DiscardSheet
        title={t(`placeForm.discard.${mode}.title`)}
        message={t(`placeForm.discard.${mode}.message`)}
        hasUnsavedChanges={form.hasUnsavedChanges}
      />
    </FormikProvider>
  );
}

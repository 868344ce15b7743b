import { useState, type ReactNode } from 'react';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { buildGuestPassLink } from '../../../core/passes/buildGuestPassLink';
import { parseGuestPassLink } from '../../../core/passes/parseGuestPassLink';
import { useServices } from '../../../hooks/useServices';

interface PassLinkSheetProps extends SheetProps {
  /** Receives a complete link without the text around it, after `onClose`. */
  onSubmit: (link: string) => void;
}

function PassLinkForm({ onClose, onSubmit }: PassLinkSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard, config } = useServices();
  const [fieldText, setFieldText] = useState('');
  const [error, setError] = useState<string>();

  function submitText(text: string): void {
    const link = parseGuestPassLink(text);
    if (link === null) {
      const hasUrl = text.includes('/pass');
      setError(t(hasUrl ? 'passes.link.incomplete' : 'passes.link.missing'));
      return;
    }
    onClose();
    onSubmit(buildGuestPassLink(config.storeUrl, link));
  }

  // The clipboard can hold a copied code, so its text is never displayed.
  async function submitClipboard(): Promise<void> {
    submitText(await clipboard.readText().catch(() => ''));
  }

  return (
    <>
      <ScreenIntro
        title={t('passes.link.open')}
        message={t('passes.link.message')}
      />
      <TextField
        label={t('passes.link.field')}
        placeholder={`${config.storeUrl}/pass#…`}
        value={fieldText}
        error={error}
        inputMode='url'
        autoCapitalize='none'
        autoComplete='off'
        autoCorrect={false}
        enterKeyHint='go'
        onChangeText={text => {
          setFieldText(text);
          setError(undefined);
        }}
        onSubmitEditing={() => submitText(fieldText)}
      />
      {fieldText === '' ? (
        <Button
          label={t('passes.link.paste')}
          icon={ClipboardPaste}
          onPress={submitClipboard}
        />
      ) : (
        <Button
          label={t('passes.link.submit')}
          onPress={() => submitText(fieldText)}
        />
      )}
    </>
  );
}

export function PassLinkSheet(props: PassLinkSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      <PassLinkForm {...props} />
    </Sheet>
  );
}

import { useState, type ReactNode } from 'react';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CodeRow } from '../../../components/CodeRow';
import { IconButton } from '../../../components/IconButton';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { Sheet } from '../../../components/Sheet';
import { saveOrShowError } from '../../../components/toast';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { CodeReveal } from '../../../hooks/useCodeReveal';
import { useRuntime } from '../../../hooks/useRuntime';

interface ExpiredCodeRowProps {
  title: string;
  placeId: string;
  codeId: string;
  reveal: CodeReveal;
}

/** A code row whose action offers to update or delete the code. */
export function ExpiredCodeRow({
  placeId,
  ...rowProps
}: ExpiredCodeRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { vault } = useRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, codeId } = rowProps;

  function editCode(): void {
    setIsSheetOpen(false);
    navigation.navigate('EditPlace', { placeId, section: 'codes' });
  }

  function deleteCode(): void {
    saveOrShowError(() =>
      vault.commitChanges({ deleted: [{ type: 'code', id: codeId }] }),
    );
  }

  return (
    <>
      <CodeRow
        {...rowProps}
        detail={<Badge label={t('codes.expired')} tone='danger' />}
        action={
          <IconButton
            icon={Ellipsis}
            label={t('placeDetail.expiredCode.options', { label: title })}
            variant='secondary'
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ScreenIntro
          title={title}
          message={t('placeDetail.expiredCode.message')}
        />
        <Button label={t('placeDetail.expiredCode.edit')} onPress={editCode} />
        <Button
          label={t('placeDetail.expiredCode.delete')}
          variant='dangerSoft'
          onPress={deleteCode}
        />
      </Sheet>
    </>
  );
}

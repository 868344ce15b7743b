import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { hasEnded } from '../../../core/passes/passStatus';
import { usePassLists } from '../hooks/usePassLists';
import { PassActions } from './PassActions';
import { PassRow } from './PassRow';
import { RevokePassSheet } from './RevokePassSheet';

/** The passes of one place whose links still work. */
export function PlacePasses({ placeId }: { placeId: string }): ReactNode {
  const { t } = useTranslation();
  const [passIdToRevoke, setPassIdToRevoke] = useState<string | null>(null);
  const passes = usePassLists().guestPasses.filter(
    pass => pass.placeId === placeId && !hasEnded(pass),
  );

  return (
    <>
      {passes.length > 0 && (
        <Section title={t('passes.share.activePasses')}>
          <Card>
            {passes.map(pass => (
              <View key={pass.id}>
                <PassRow
                  pass={pass}
                  detail={t('codes.count', { count: pass.codeCount })}
                />
                {pass.status === 'active' && (
                  <View className='px-3.5 pb-3'>
                    <PassActions
                      pass={pass}
                      onRevoke={() => setPassIdToRevoke(pass.id)}
                    />
                  </View>
                )}
              </View>
            ))}
          </Card>
        </Section>
      )}
      <RevokePassSheet
        pass={passes.find(pass => pass.id === passIdToRevoke)}
        onClose={() => setPassIdToRevoke(null)}
      />
    </>
  );
}

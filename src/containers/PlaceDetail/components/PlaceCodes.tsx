import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CodeCard } from '../../../components/CodeCard';
import { CodeRow } from '../../../components/CodeRow';
import { Text } from '../../../components/Text';
import { isExpired } from '../../../core/places/expiry';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStoredCodeReveal } from '../../../hooks/useStoredCodeReveal';
import type { CodeSummary } from '../../../models/code';
import type { PlaceSummary } from '../../../models/placeSummary';
import { ExpiredCodeRow } from './ExpiredCodeRow';
import { NoActiveCodeBanner } from './NoActiveCodeBanner';

/** The first active code as a card and the others as rows, under one Reveal. */
export function PlaceCodes({ place }: { place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const reveal = useStoredCodeReveal();
  const { id: placeId, codes } = place;
  const cardCode = codes.find(code => !isExpired(code, now));
  const rowCodes = codes.filter(code => code !== cardCode);

  function describeExpiry({ expiresAt }: CodeSummary): string | null {
    if (expiresAt === null) {
      return null;
    }
    const duration = formatter.formatDuration(Date.parse(expiresAt) - now);
    return t('codes.expiresIn', { duration });
  }

  function describePosition(code: CodeSummary): string {
    return t('placeDetail.codePosition', {
      position: codes.indexOf(code) + 1,
      count: codes.length,
    });
  }

  function renderRow(code: CodeSummary): ReactNode {
    const title = code.label || t('codes.defaultLabel');
    const rowProps = { title, codeId: code.id, reveal };
    if (isExpired(code, now)) {
      return <ExpiredCodeRow key={code.id} placeId={placeId} {...rowProps} />;
    }
    const detail = code.expiresAt !== null && (
      <Text variant='caption' color='muted'>
        {describeExpiry(code)}
      </Text>
    );
    return <CodeRow key={code.id} detail={detail} {...rowProps} />;
  }

  return (
    <>
      {cardCode ? (
        <CodeCard
          overline={describeExpiry(cardCode) ?? describePosition(cardCode)}
          title={cardCode.label || place.name}
          codeId={cardCode.id}
          reveal={reveal}
          onEnlarge={revealDeadline =>
            navigation.navigate('LargeCode', { placeId, revealDeadline })
          }
        />
      ) : (
        <NoActiveCodeBanner place={place} reveal={reveal} />
      )}
      {rowCodes.length > 0 && <Card>{rowCodes.map(renderRow)}</Card>}
    </>
  );
}

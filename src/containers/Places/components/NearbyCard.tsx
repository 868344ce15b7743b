import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CodeCard } from '../../../components/CodeCard';
import { CodeRow } from '../../../components/CodeRow';
import { isExpired } from '../../../core/places/expiry';
import type { NearbyPlace } from '../../../core/places/findNearbyPlace';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStoredCodeReveal } from '../../../hooks/useStoredCodeReveal';

interface NearbyCardProps extends NearbyPlace {
  now: number;
  /** The card is in use from the Reveal prompt until its codes are masked. */
  onInUseChange: (isInUse: boolean) => void;
}

/** The card of the place where the user is. Reveal adds its other codes. */
export function NearbyCard({
  place,
  distanceM,
  now,
  onInUseChange,
}: NearbyCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const distance = useFormatter().formatDistance(distanceM);
  const reveal = useStoredCodeReveal();
  const [firstCode, ...otherCodes] = place.codes.filter(
    code => !isExpired(code, now),
  );
  const isRevealed = reveal.deadline !== null;
  const isInUse = reveal.isPrompting || isRevealed;

  useEffect(() => {
    onInUseChange(isInUse);
    return () => onInUseChange(false);
  }, [isInUse, onInUseChange]);

  return (
    <>
      <CodeCard
        overline={
          isRevealed && firstCode.label !== ''
            ? firstCode.label
            : t('places.nearby', { distance })
        }
        title={place.name}
        codeId={firstCode.id}
        reveal={reveal}
        onEnlarge={revealDeadline =>
          navigation.navigate('LargeCode', {
            placeId: place.id,
            revealDeadline,
          })
        }
      />
      {isRevealed && otherCodes.length > 0 && (
        <Card>
          {otherCodes.map(code => (
            <CodeRow
              key={code.id}
              title={code.label || t('codes.defaultLabel')}
              codeId={code.id}
              reveal={reveal}
            />
          ))}
        </Card>
      )}
    </>
  );
}

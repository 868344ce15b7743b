import type { ReactNode } from 'react';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { useAuthenticationIcon } from '../hooks/useAuthenticationIcon';
import type { CodeReveal } from '../hooks/useCodeReveal';
import { Button } from './Button';

interface RevealButtonProps {
  reveal: CodeReveal;
  className?: string;
}

/** Reveal or Hide, on a tinted card. */
export function RevealButton({
  reveal,
  className,
}: RevealButtonProps): ReactNode {
  const { t } = useTranslation();
  const authenticationIcon = useAuthenticationIcon();
  const isRevealed = reveal.deadline !== null;
  return (
    <Button
      label={t(isRevealed ? 'codes.hide' : 'codes.reveal')}
      icon={isRevealed ? EyeOff : authenticationIcon}
      variant='primaryOnTint'
      size='medium'
      className={className}
      onPress={isRevealed ? reveal.hideCodes : reveal.revealCodes}
    />
  );
}

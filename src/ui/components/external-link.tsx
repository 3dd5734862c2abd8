import type { ReactNode } from 'react';

import { openWebPage } from '../navigation';
import type { ColorName } from '../tokens';
import { TextButton } from './button';

interface ExternalLinkProps {
  label: string;
  url: string;
  color?: ColorName;
}

export function ExternalLink({ url, ...buttonProps }: ExternalLinkProps): ReactNode {
  return (
    <TextButton {...buttonProps} role="link" icon="externalLink" onPress={() => openWebPage(url)} />
  );
}

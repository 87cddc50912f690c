import type { ReactNode } from 'react';

import type { IconName } from '@/types/icons';

import { Card } from './Card';
import { IconPlate } from './IconPlate';
import { Body, Subtitle } from './Type';

interface EmptyCardProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyCard({ icon, title, message, children }: EmptyCardProps): ReactNode {
  return (
    <Card className="items-center py-10">
      <IconPlate name={icon} />
      <Subtitle className="max-w-full text-center">{title}</Subtitle>
      {message ? <Body className="w-full max-w-xl text-center">{message}</Body> : null}
      {children}
    </Card>
  );
}

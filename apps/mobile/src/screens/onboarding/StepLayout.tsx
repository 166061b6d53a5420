import type { ReactNode } from 'react';

import { Text } from '../../components/controls/Text';
import { FormLayout } from '../../components/structure/FormLayout';

type StepLayoutProps = { title: string; subtitle: string; footer: ReactNode; children: ReactNode };

export function StepLayout({ title, subtitle, footer, children }: StepLayoutProps) {
  return (
    <FormLayout footer={footer}>
      <Text role="heading" variant="title" className="mt-1.5">
        {title}
      </Text>
      <Text color="textSecondary" className="mb-4 mt-1">
        {subtitle}
      </Text>
      {children}
    </FormLayout>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '../../components/structure/SectionHeader';

type ProfileSectionProps = { title: string; action?: ReactNode; children: ReactNode };

export function ProfileSection({ title, action, children }: ProfileSectionProps) {
  return (
    <View className="mt-2.5">
      <SectionHeader title={title}>{action}</SectionHeader>
      <View className="px-screenInset">{children}</View>
    </View>
  );
}

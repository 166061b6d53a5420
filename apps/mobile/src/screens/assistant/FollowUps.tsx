import { ScrollView, View } from 'react-native';

import { Chip } from '../../components/controls/Chip';

type FollowUpsProps = { followUps: string[]; onSend: (text: string) => void };

export function FollowUps({ followUps, onSend }: FollowUpsProps) {
  return (
    <View>
      <ScrollView
        horizontal
        contentContainerClassName="gap-2 px-screenInset"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {followUps.map((text) => (
          <Chip key={text} label={text} onPress={() => onSend(text)} />
        ))}
      </ScrollView>
    </View>
  );
}

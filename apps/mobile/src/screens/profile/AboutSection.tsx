import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/structure/ListRow';
import { ProfileSection } from './ProfileSection';

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ProfileSection title={t('profile.about')}>
      <ListGroup>
        <ListRow
          icon="page"
          label={t('legal.terms.title')}
          hasChevron
          onPress={() => navigation.navigate('Legal', { documentId: 'terms' })}
        />
        <ListRow
          icon="shield-check"
          label={t('legal.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Legal', { documentId: 'privacy' })}
        />
        <ListRow
          icon="info-circle"
          label={t('legal.licenses.title')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </ProfileSection>
  );
}

import type { LanguageCode } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BrandKitForm } from '../../components/brand/BrandKitForm';
import { useBrandKitForm } from '../../components/brand/useBrandKitForm';
import { LanguageGrid } from '../../components/catalog/LanguageGrid';
import { Button } from '../../components/controls/Button';
import { FieldError } from '../../components/controls/FieldError';
import { ConfirmSheet } from '../../components/structure/ConfirmSheet';
import { Screen } from '../../components/structure/Screen';
import { useAccount } from '../../hooks/useAppContext';
import { useDeviceLanguage } from '../../hooks/useDeviceLanguage';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { describeError } from '../../i18n/describeError';
import { CategoryStep } from './CategoryStep';
import { OnboardingBar } from './OnboardingBar';
import { StepLayout } from './StepLayout';
import { useCompleteOnboarding } from './useCompleteOnboarding';
import { useLeaveWhenOnboarded } from './useLeaveWhenOnboarded';

const STEPS = ['category', 'language', 'brandKit'] as const;

/** The language of a new account. Any other was chosen by the user, and outranks the phone's. */
const DEFAULT_LANGUAGE: LanguageCode = 'en';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { initialUser } = useAccount();
  const deviceLanguage = useDeviceLanguage() ?? DEFAULT_LANGUAGE;
  const preselectedLanguage =
    initialUser.language === DEFAULT_LANGUAGE ? deviceLanguage : initialUser.language;

  const [stepIndex, setStepIndex] = useState(0);
  const [categoryId, setCategoryId] = useState(initialUser.categoryId);
  const [language, setLanguage] = useState(preselectedLanguage);
  const [isSkipSheetOpen, setIsSkipSheetOpen] = useState(false);
  const model = useBrandKitForm(null);
  const { isDirty } = model.form.formState;
  const completion = useCompleteOnboarding();
  const step = STEPS[stepIndex];
  const choices = { categoryId, language };

  function goForward(): void {
    setStepIndex(stepIndex + 1);
  }

  function goBack(): void {
    if (!completion.isPending) {
      completion.reset();
      setStepIndex(stepIndex - 1);
    }
  }

  function finishWithoutBrandKit(): void {
    setIsSkipSheetOpen(false);
    completion.mutate({ choices, brandKit: null });
  }

  const finishWithBrandKit = model.form.handleSubmit((fields) =>
    completion.mutate({ choices, brandKit: { ...fields, id: model.brandKitId } }),
  );

  function skipStep(): void {
    Keyboard.dismiss();
    if (step === 'category') {
      setCategoryId(initialUser.categoryId);
      goForward();
    } else if (step === 'language') {
      setLanguage(preselectedLanguage);
      goForward();
    } else if (isDirty) {
      setIsSkipSheetOpen(true);
    } else {
      finishWithoutBrandKit();
    }
  }

  useHardwareBack(stepIndex > 0, goBack);
  useLeaveWhenOnboarded();

  return (
    <Screen>
      <OnboardingBar
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        isDisabled={completion.isPending}
        onBack={goBack}
        onSkip={skipStep}
      />
      {step === 'category' && (
        <CategoryStep categoryId={categoryId} onSelect={setCategoryId} onContinue={goForward} />
      )}
      {step === 'language' && (
        <StepLayout
          title={t('onboarding.language.title')}
          subtitle={t('onboarding.language.subtitle')}
          footer={<Button label={t('common.continue')} onPress={goForward} />}
        >
          <LanguageGrid selectedLanguage={language} onSelect={setLanguage} />
        </StepLayout>
      )}
      {step === 'brandKit' && (
        <StepLayout
          title={t('onboarding.brandKit.title')}
          subtitle={t('onboarding.brandKit.subtitle')}
          footer={
            <>
              {completion.isError && <FieldError message={describeError(completion.error)} />}
              <Button
                label={t('onboarding.brandKit.finish')}
                isLoading={completion.isPending}
                onPress={() => void finishWithBrandKit()}
              />
            </>
          }
        >
          <BrandKitForm model={model} />
        </StepLayout>
      )}
      <ConfirmSheet
        isOpen={isSkipSheetOpen}
        title={t('onboarding.brandKit.skipConfirmation.title')}
        body={t('onboarding.brandKit.skipConfirmation.body')}
        confirmLabel={t('onboarding.brandKit.skipConfirmation.confirm')}
        isDestructive={false}
        onConfirm={finishWithoutBrandKit}
        onClose={() => setIsSkipSheetOpen(false)}
      />
    </Screen>
  );
}

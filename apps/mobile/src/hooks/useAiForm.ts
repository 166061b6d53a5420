import { useStore } from 'zustand';

import type { AiForm } from '../state/aiForm';
import { updateDeviceState } from '../state/deviceStateStore';
import { useAccount } from './useAppContext';
import { GENERAL_CATEGORY_ID } from './useCategories';
import { useProfile } from './useProfile';

type AiFormState = { form: Required<AiForm>; changeForm: (changes: Partial<AiForm>) => void };

/** Each change is stored on the phone, so the form survives a relaunch. */
export function useAiForm(): AiFormState {
  const { deviceState } = useAccount();
  const { categoryId, language } = useProfile();
  const storedForm = useStore(deviceState, (state) => state.aiForm);
  return {
    form: { categoryId: categoryId ?? GENERAL_CATEGORY_ID, language, ...storedForm },
    changeForm: (changes) => {
      const aiForm = { ...deviceState.getState().aiForm, ...changes };
      void updateDeviceState(deviceState, { aiForm });
    },
  };
}

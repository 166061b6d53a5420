import { createMobileNumber, FIXED_CODE } from '../../support/account';
import type { AppDriver, Area } from '../appDriver';

export async function requestCode(app: AppDriver): Promise<void> {
  await app.fill('signIn.phone.label', createMobileNumber());
  await app.press('signIn.sendCode');
}

export const SIGN_IN: Area = {
  filledScenes: {
    async phone(app) {
      await app.page.goto('/');
      await app.find('button', 'signIn.sendCode').waitFor();
      await app.capture('signIn-empty');
      await app.captureSheet('signIn.country.button', 'callingCodeSheet-filled');
      await app.captureSheet('language.current', 'signInLanguageSheet-filled');
      await app.press('signIn.sendCode');
      await app.capture('signIn-invalid');
      await app.fill('signIn.phone.label', createMobileNumber());
      await app.capture('signIn-filled');
      await app.press('signIn.sendCode');
      await app.waitForText('signIn.code.title');
      await app.capture('codeEntry-empty');
      await app.fill('signIn.code.label', '000000');
      await app.waitForText('common.errors.code_invalid');
      await app.capture('codeEntry-invalid');
    },
    async email(app) {
      await app.page.goto('/');
      await app.press('signIn.useEmail');
      await app.capture('emailSignIn-empty');
      await app.press('signIn.email.submit');
      await app.capture('emailSignIn-invalid');
      await app.fill('signIn.email.label', app.variant.email);
      await app.fill('signIn.password.label', 'a wrong password');
      await app.capture('emailSignIn-filled');
      await app.press('signIn.email.submit');
      await app.waitForText('common.errors.credentials_invalid');
      await app.capture('emailSignIn-error');
      await app.press('signIn.email.reset');
      await app.capture('passwordReset-filled');
      await app.goBack();
      await app.press('signIn.email.signUp');
      await app.press('signIn.sendCode');
      await app.capture('signUp-invalid');
      await app.fill('signIn.password.newLabel', 'marigold-2468');
      await app.capture('signUp-filled');
      await app.press('signIn.sendCode');
      await app.waitForText('signIn.code.title');
      await app.fill('signIn.code.label', '123');
      await app.capture('codeEntry-filled');
    },
  },
  otherScenes: {
    async requests(app) {
      await app.page.clock.install();
      await app.page.goto('/');
      app.network.hold('POST /auth/code');
      await requestCode(app);
      await app.capture('signIn-loading');
      app.network.fail('POST /auth/code', 502, 'code_delivery_failed');
      await app.capture('signIn-error');
      app.network.restore('POST /auth/code');
      await app.network.setOnline(false);
      await app.press('signIn.sendCode');
      await app.capture('signIn-offline');
      await app.network.setOnline(true);
      await app.press('signIn.sendCode');
      app.network.hold('POST /auth/verify');
      await app.fill('signIn.code.label', FIXED_CODE);
      await app.capture('codeEntry-loading');
      app.network.fail('POST /auth/verify');
      await app.capture('codeEntry-error');
      await app.network.setOnline(false);
      await app.press('signIn.code.verify');
      await app.capture('codeEntry-offline');
      await app.page.clock.fastForward('20:00');
      await app.waitForText('signIn.code.expired');
      await app.capture('codeEntry-expired');
    },
    async emailRequests(app) {
      await app.page.goto('/');
      await app.press('signIn.useEmail');
      await app.fill('signIn.email.label', app.variant.email);
      await app.fill('signIn.password.label', 'marigold-2468');
      app.network.hold('POST /auth/login');
      await app.press('signIn.email.submit');
      await app.capture('emailSignIn-loading');
      await app.press('signIn.email.signUp');
      await app.fill('signIn.password.newLabel', 'marigold-2468');
      app.network.hold('POST /auth/code');
      await app.press('signIn.sendCode');
      await app.capture('signUp-loading');
      app.network.fail('POST /auth/code');
      await app.capture('signUp-error');
      await app.network.setOnline(false);
      await app.press('signIn.sendCode');
      await app.capture('signUp-offline');
    },
  },
};

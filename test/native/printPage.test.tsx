import { printPage } from '@league/app/ui/printPage.ts';
import { showFailure } from '@league/app/ui/Toasts.tsx';
import { printAsync } from 'expo-print';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('@league/app/ui/Toasts.tsx', () => ({ showFailure: jest.fn() }));

test.each([
  ['closing the dialog is no failure', 'ERR_PRINT_INCOMPLETE', 0],
  ['a job that fails is shown', 'ERR_PRINTING_JOB_FAILED', 1],
])('a page is sent as A4, and %s', async (_, code, failures) => {
  const ending = Promise.reject(Object.assign(new Error(), { code }));
  printAsync.mockReturnValue(ending);
  printPage('<p>Join</p>');
  await Promise.allSettled([ending]);

  expect(printAsync).toHaveBeenCalledWith({ html: '<p>Join</p>', width: 595, height: 842 });
  expect(showFailure).toHaveBeenCalledTimes(failures);
});

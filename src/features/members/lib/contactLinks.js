import { Linking } from 'react-native';
import { showErrorToast } from '../../../components';

async function openLink(url, failureMessage) {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(failureMessage);
  }
}

export function openDialler(phone) {
  // In `+44 (0) 7700` the bracketed trunk prefix is not dialled.
  const digits = phone.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^+\d]/g, '');
  return openLink(`tel:${digits}`, "The call wasn't made.");
}

export const openEmailDraft = (email) => openLink(`mailto:${email}`, "There's no email app on this phone.");

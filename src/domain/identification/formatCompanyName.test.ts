import { formatCompanyName } from './formatCompanyName';

it.each([
  ['Apple, Inc.', 'Apple'],
  ['Nintendo Co.,Ltd', 'Nintendo'],
  ['Miele GmbH & Co. KG', 'Miele'],
  ['NETGEAR', 'Netgear'],
  ['AVM GmbH', 'AVM'],
  ['eero inc.', 'eero'],
  ['Bang & Olufsen A/S', 'Bang & Olufsen'],
  ['TP-LINK TECHNOLOGIES CO.,LTD.', 'TP-Link'],
  ['Hewlett-Packard', 'HP'],
  ['Hewlett Packard Enterprise', 'Hewlett Packard Enterprise'],
  ['BUFFALO.INC', 'Buffalo'],
  ['MB connect line GmbH Fernwartungssysteme', 'MB connect line'],
  ['SAS', 'SAS'],
])('shortens %s to %s', (registeredName, expectedName) => {
  expect(formatCompanyName(registeredName)).toBe(expectedName);
});

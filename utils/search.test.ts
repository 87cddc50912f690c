import { matchesSearch } from './search';

test.each([
  ['Prüfung der Maße', 'MASSE prufung'],
  ['Prüfung', 'pruefung'],
  ['Pru\u0308fung', 'pruefung'],
  ['Pruefung', 'Prüfung'],
  ['Größe', 'groesse'],
  ['Łódź', 'lodz'],
  ['Đakovo, Tromsø', 'dakovo tromso'],
  ['Tromsø', 'tromsoe'],
  ['Œuvre İzmir Aydın', 'oeuvre izmir aydin'],
  ['Neuentwicklung', 'entwicklung'],
  ['Pro\u00adﬁl', 'profil'],
  ['上海工厂', '工厂'],
  ['anything', '  '],
])('%s is found by "%s"', (text, query) => expect(matchesSearch(text, query)).toBe(true));

test.each([
  ['Prüfung', 'pruefung masse'],
  ['Muller', 'mueller'],
])('%s is not found by "%s"', (text, query) => expect(matchesSearch(text, query)).toBe(false));

import { guessClubKind } from './bag';
import { guessChipNumber } from './club-names';

test.each([
  ['driver', 'Driver,1W,1 Wood,1-wood,D,Dr,Mini driver'],
  ['wood', '3W,3 Wood,5-wood,7wd,Five wood,3 metal,Fairway'],
  ['hybrid', '4H,4 Hybrid,Rescue,3hy,H4,Utility,4 iron hybrid'],
  ['long_iron', '1i,3 iron,5-Iron,Driving iron,Utility iron,P790 4i'],
  ['iron', '7i,7-Iron,7IRON,Seven iron,Iron 8,9,Ping i230 6 iron,Mizuno MP-52 7i'],
  ['wedge', 'PW,Pitching wedge,56°,60,52 deg,56W,Sand,AW,lob,Utility wedge,SM9 54'],
  ['putter', 'Putter,my putter,Pt'],
])('a %s is known by its name, whatever it carries', (kind, names) => {
  for (const name of names.split(',')) {
    expect([name, guessClubKind(name, 10), guessClubKind(name, 300)]).toEqual([name, kind, kind]);
  }
});

test.each([
  [190, 'wood'],
  [189, 'long_iron'],
  [160, 'long_iron'],
  [159, 'iron'],
  [110, 'iron'],
  [109, 'wedge'],
])('any other name that carries %d is a %s', (carry, kind) => {
  expect([guessClubKind('Dad’s old one', carry), guessClubKind('七番', carry)]).toEqual([
    kind,
    kind,
  ]);
});

test.each([
  [7, '7i,7-Iron,seven iron'],
  [10, 'PW,Pitching wedge,46°'],
  [11, 'GW,AW,Gap wedge,52°,GW 48'],
  [12, 'SW,Sand wedge,56°'],
  [null, '5i,7W,6H,LW,60°,Putter,Driver,Old faithful'],
])('chip number %s is offered for %s', (chipNumber, names) => {
  expect(new Set(names.split(',').map(guessChipNumber))).toEqual(new Set([chipNumber]));
});

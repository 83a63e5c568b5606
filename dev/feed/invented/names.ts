/** Every team and player here is invented. */

export type TeamSketch = [
  place: string,
  nickname: string,
  abbreviation: string,
  color: string,
  arena: string,
];

// prettier-ignore
export const PRO_TEAMS: Record<string, TeamSketch[]> = {
  'Eastern Conference': [
    ['Baltimore', 'Beacons', 'BAL', 'f5b32a', 'Harborlight Arena'],
    ['Milwaukee', 'Gale', 'MIL', '3b8fd9', 'Lakefront Fieldhouse'],
    ['Nashville', 'Encore', 'NSH', 'b455e0', 'Cumberland Hall'],
    ['Pittsburgh', 'Forge', 'PIT', 'f2571d', 'Three Bridges Center'],
    ['Raleigh', 'Foxes', 'RAL', 'e0304a', 'Oak City Coliseum'],
    ['Tampa', 'Herons', 'TPA', '7fd1bc', 'Bayshore Pavilion'],
  ],
  'Western Conference': [
    ['Austin', 'Larks', 'AUS', 'c4d630', 'Barton Garden'],
    ['Boise', 'Rapids', 'BOI', '22b3c9', 'Greenbelt Arena'],
    ['Denver', 'Ascent', 'DEN', '6f63e8', 'Front Range Forum'],
    ['Omaha', 'Harvest', 'OMA', 'c98a3d', 'Old Market Center'],
    ['San Diego', 'Swell', 'SD', 'ef6aa3', 'Point Break Arena'],
    ['Tucson', 'Saguaros', 'TUC', '3fa45b', 'Sonoran Dome'],
  ],
};

// prettier-ignore
export const COLLEGE_TEAMS: Record<string, TeamSketch[]> = {
  'Great Pines Conference': [
    ['Alder State', 'Owls', 'ALD', '2f9e63', 'Timber Gym'],
    ['Brightwater', 'Otters', 'BRW', '2f86d6', 'Weir Fieldhouse'],
    ['Calloway', 'Comets', 'CAL', 'd9a521', 'Founders Hall'],
    ['Dunmore Tech', 'Miners', 'DUN', '9b4a1f', 'The Quarry'],
    ['North Fenwick', 'Lynxes', 'NFW', '5a4fcf', 'Fenwick Center'],
  ],
  'Tidewater Valley Conference': [
    ['Easton Bay', 'Pilots', 'EBU', '14407a', 'Harbor Gym'],
    ['Harrow College', 'Hawks', 'HAR', 'b3202c', 'Chapel Street Arena'],
    ['Larkspur', 'Violets', 'LRK', '9a4fd0', 'Meadow Pavilion'],
    ['Marlowe', 'Monarchs', 'MAR', 'ee7420', 'Crown Court'],
    ['Saint Odile', 'Doves', 'STO', '6bb7d6', 'Odile Fieldhouse'],
  ],
  Independents: [['Juniper Ridge', 'Coyotes', 'JUN', '8a9a3b', 'Ridge Gym']],
};

export const FIRST_NAMES =
  'Amara Noelle Imani Tessa Marisol Keira Zuri Delphine Priya Maren Odette Talia Renée Yara Corinne Nadia Simone Adaeze Linnea Camille Joelle Thea Malia Inés Bryn Sanaa Elodie Kendra Mei Rosalind Janae Freya Lucía Nia Harriet Ayla Dara Solène Wren Ja’Nelle Kaia Leona Tamsin Chiara Asha Mirela Paloma Esme'.split(
    ' ',
  );

export const LAST_NAMES =
  'Okafor Whitlock Vance Delacroix Marchetti Abernathy Sandoval Lindqvist Pruitt Baptiste Kowalczyk Thornton Adeyemi Castellanos Rourke Nakamura Ellery Fontaine Oyelaran Hargrove Petrović Winslow Tolliver Quintero Mbeki Sorensen Lockhart Villanueva Ashby Njoroge Beaumont Calder D’Amato Eastman Faulkner Gaines-Porter Halvorsen Ibarra Jessup Kealoha Larkin Montrose Novak O’Dell Pemberton Radcliffe Stroud Tremblay Underhill Valcourt Wexler Yarbrough Zamora Brightman Coltrane Dufresne Everhart Greer Hollis Iwu Kincaid Merriweather Núñez Sinclair'.split(
    ' ',
  );

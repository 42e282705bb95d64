import type { Language } from '@/lib/domain/settings-schema';

/** English, Korean and Japanese. */
const SAMPLE_TEXTS = {
  health: ['Health', '건강', '健康'],
  learning: ['Learning', '공부', '学習'],
  home: ['Home', '집안일', '家事'],
  mind: ['Mind', '마음', 'こころ'],
  marathon: ['Half marathon', '하프 마라톤', 'ハーフマラソン'],
  stretch: ['Morning stretch', '아침 스트레칭', '朝のストレッチ'],
  walk: ['Walk', '산책', '散歩'],
  water: ['Water', '물 마시기', '水を飲む'],
  swim: ['Swim', '수영', '水泳'],
  read: ['Read', '독서', '読書'],
  vocabulary: ['Vocabulary cards', '단어 카드', '単語カード'],
  tidy: ['Tidy up', '정리하기', '片づけ'],
  plants: ['Check the plants', '화분 돌보기', '植物の手入れ'],
  budget: ['Review the budget', '가계부 정리', '家計簿をつける'],
  journal: ['Journal', '일기 쓰기', '日記を書く'],
  run: ['Long run', '장거리 달리기', 'ロング走'],
  glasses: ['glasses', '잔', '杯'],
  cards: ['cards', '장', '枚'],
  bottle: ['Fill the bottle', '물병 채우기', '水筒を用意する'],
  river: ['Take the river path', '강변길로 걷기', '川沿いを歩く'],
  walkNote: [
    'Clear sky, took the long way back.',
    '날이 맑아서 멀리 돌아왔다.',
    '晴れていたので遠回りして帰った。',
  ],
  dentist: ['Dentist', '치과', '歯医者'],
  milk: ['Buy milk', '우유 사기', '牛乳を買う'],
  milkNote: ['Oat, two cartons', '귀리 우유 두 팩', 'オーツミルクを2本'],
  invoice: ['Send the invoice', '청구서 보내기', '請求書を送る'],
  parcel: ['Pick up the parcel', '택배 찾기', '荷物を受け取る'],
  passport: ['Renew passport', '여권 갱신', 'パスポートの更新'],
  photo: ['Get a photo taken', '사진 찍기', '写真を撮る'],
  application: ['Fill in the form', '신청서 작성', '申請書を書く'],
  bank: ['Call the bank', '은행에 전화하기', '銀行に電話する'],
  gift: ['Buy a birthday gift', '생일 선물 사기', '誕生日プレゼントを買う'],
} as const;

const COLUMN_INDEXES = { en: 0, ko: 1, ja: 2 } as const;

export type SampleTextKey = keyof typeof SAMPLE_TEXTS;

export function getSampleText(key: SampleTextKey, language: Language): string {
  return SAMPLE_TEXTS[key][COLUMN_INDEXES[language]];
}

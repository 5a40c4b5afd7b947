import { defineStrings } from './defineStrings';
import { formulaArguments } from './formulaArguments';
import { formulaDescriptions } from './formulaDescriptions';

export const formula = defineStrings({
  en: {
    families: {
      math: 'Maths',
      statistics: 'Statistics',
      logic: 'Logic',
      text: 'Text',
      lookup: 'Lookup',
      date: 'Date and time',
    },
    arguments: formulaArguments.en,
    descriptions: formulaDescriptions.en,
    errors: {
      divisionByZero: 'The formula in {{cellRef}} divides by zero.',
      zeroDivisorCell:
        'Can’t divide by {{cellRef}}, because it is zero or empty.',
      tooFewNumbers:
        'The formula in {{cellRef}} has too few numbers to work with.',
      deletedReference:
        'The formula in {{cellRef}} refers to a cell that is no longer there.',
      outsideGrid:
        'The formula in {{cellRef}} refers to {{subject}}, which is outside the sheet.',
      outsideRange:
        'The formula in {{cellRef}} asks for a row or column outside its range.',
      selfReference: 'The formula in {{cellRef}} refers to its own cell.',
      cycle:
        '{{cellRef}} refers to {{subject}}, which leads back to {{cellRef}}.',
      wrongType:
        'The formula in {{cellRef}} can’t calculate with the text “{{subject}}”.',
      textCell: '{{cellRef}} holds text where a number is needed.',
      invalidArgument:
        'A function in {{cellRef}} was given a value that it can’t use.',
      multipleValues:
        'The formula in {{cellRef}} gives several values. Use one cell, or a function such as SUM.',
      sizeMismatch: 'The ranges in {{cellRef}} need to be the same size.',
      textNotFound: 'FIND in {{cellRef}} did not find the text.',
      textTooLong:
        'The result in {{cellRef}} is longer than {{maxLength}} characters.',
      unknownName:
        '“{{subject}}” in {{cellRef}} is not a function or a cell. Check the spelling, or put text in quotes.',
      invalidNumber:
        'The formula in {{cellRef}} has no answer for these numbers.',
      overflow: 'A number in {{cellRef}} is too large to calculate.',
      invalidDate:
        'A date or time in {{cellRef}} is negative or after the year 9999.',
      tooComplex:
        'The formula in {{cellRef}} needs too much calculation. Use smaller ranges, or split it across cells.',
      noMatch:
        'The formula in {{cellRef}} did not find the value it looks for.',
      noTrueCondition: 'None of the IFS conditions in {{cellRef}} is true.',
      missingElement:
        'The formula in {{cellRef}} combines ranges of different sizes.',
      syntax:
        'The formula in {{cellRef}} is unfinished or mistyped. Check its brackets, quotes and signs.',
      unquotedTime: 'Put the time in {{cellRef}} in quotes, as in "1:00".',
      argumentCount:
        '{{subject}} in {{cellRef}} has too many or too few values.',
      tooDeep:
        'The formula in {{cellRef}} has more than {{maxDepth}} levels of brackets.',
      tooLong:
        'The formula in {{cellRef}} is longer than {{maxLength}} characters.',
    },
    csv: {
      empty: 'This file has no data.',
      notText: 'This is not a CSV file. Save it as CSV and try again.',
      tooLarge: 'This file holds {{size}}. A sheet holds up to {{maxSize}}.',
      tooManyCells:
        'This file is {{columnCount}} × {{rowCount}} (columns × rows). A sheet holds up to {{maxColumnCount}} × {{maxRowCount}}.',
      cellTooLong:
        'Cell {{cellRef}} of this file has {{length}} characters. A cell holds up to {{maxLength}}.',
      malformedQuotes:
        'Row {{rowNumber}} of this file has a quotation mark (") without its pair.',
    },
  },
  ja: {
    families: {
      math: '数学',
      statistics: '統計',
      logic: '論理',
      text: '文字列',
      lookup: '検索',
      date: '日付と時刻',
    },
    arguments: formulaArguments.ja,
    descriptions: formulaDescriptions.ja,
    errors: {
      divisionByZero: '{{cellRef}}の数式が0で割っています。',
      zeroDivisorCell: '{{cellRef}}が0または空白のため、割り算ができません。',
      tooFewNumbers: '{{cellRef}}の数式で、計算に必要な数値が足りません。',
      deletedReference: '{{cellRef}}の数式が参照していたセルがなくなりました。',
      outsideGrid:
        '{{cellRef}}の数式が、シートの外の{{subject}}を参照しています。',
      outsideRange: '{{cellRef}}の数式で、行番号か列番号が範囲を超えています。',
      selfReference: '{{cellRef}}の数式が、そのセル自身を参照しています。',
      cycle: '{{cellRef}}と{{subject}}の参照が循環しています。',
      wrongType:
        '{{cellRef}}の数式で、文字列「{{subject}}」は計算に使えません。',
      textCell: '{{cellRef}}が数値ではなく文字列のため、計算できません。',
      invalidArgument: '{{cellRef}}の関数に、使えない値が指定されています。',
      multipleValues:
        '{{cellRef}}の数式の結果が複数あります。セルを1つにするか、SUMなどの関数を使ってください。',
      sizeMismatch: '{{cellRef}}の数式で、範囲の大きさをそろえてください。',
      textNotFound: '{{cellRef}}のFINDで、文字列が見つかりません。',
      textTooLong: '{{cellRef}}の結果が{{maxLength}}文字を超えています。',
      unknownName:
        '{{cellRef}}の「{{subject}}」は関数名でもセルでもありません。つづりを確認するか、文字列なら"で囲んでください。',
      invalidNumber: '{{cellRef}}の数式は、この数値では計算できません。',
      overflow: '{{cellRef}}の数値が大きすぎて計算できません。',
      invalidDate:
        '{{cellRef}}の日付や時刻が、マイナスか9999年より後になっています。',
      tooComplex:
        '{{cellRef}}の数式は計算量が多すぎます。範囲を小さくするか、複数のセルに分けてください。',
      noMatch: '{{cellRef}}の数式で、検索した値が見つかりません。',
      noTrueCondition: '{{cellRef}}のIFSに、成り立つ条件がありません。',
      missingElement:
        '{{cellRef}}の数式が、大きさの違う範囲どうしを計算しています。',
      syntax:
        '{{cellRef}}の数式が途中か、書き方に誤りがあります。かっこ、引用符、記号を確認してください。',
      unquotedTime:
        '{{cellRef}}の数式の時刻は、"1:00"のように引用符で囲んでください。',
      argumentCount: '{{cellRef}}の{{subject}}は、引数の数が正しくありません。',
      tooDeep:
        '{{cellRef}}の数式は、かっこの入れ子が{{maxDepth}}段を超えています。',
      tooLong: '{{cellRef}}の数式が{{maxLength}}文字を超えています。',
    },
    csv: {
      empty: 'このファイルにはデータがありません。',
      notText:
        'CSVファイルではありません。CSV形式で保存してから、もう一度お試しください。',
      tooLarge:
        'このファイルは{{size}}あります。シートに入るのは{{maxSize}}までです。',
      tooManyCells:
        'このファイルは{{columnCount}}列×{{rowCount}}行あります。シートに入るのは{{maxColumnCount}}列×{{maxRowCount}}行までです。',
      cellTooLong:
        'このファイルの{{cellRef}}は{{length}}文字あります。セルに入るのは{{maxLength}}文字までです。',
      malformedQuotes:
        'このファイルの{{rowNumber}}行目で、引用符（"）が対になっていません。',
    },
  },
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { documentTypeOf } from '../../utils/fileContents.js';

const ZIP = 'PK\u0003\u0004\u0000';

test('a file is what its bytes say, and an error text is no document', () => {
  const cases = [
    ['%PDF-1.7', 'Avviso prof.Rossi', 'application/octet-stream', 'application/pdf'],
    ['\n%PDF-1.4', 'Pagella', 'text/html', 'application/pdf'],
    [`${ZIP}%PDF-1.7`, 'Forms.zip', 'application/zip', 'application/zip'],
    [ZIP, 'Form.docx', undefined, 'application/octet-stream'],
    ['Books\n1. Atlas', 'Books.txt', 'text/plain', 'text/plain'],
    ['<!DOCTYPE html>', 'Menu.html', 'text/html', 'text/html'],
    [ZIP, 'Form.pdf', 'application/zip', null],
    ['Session expired', 'Form.docx', 'application/octet-stream', null],
    ['Session expired', 'Pagella', 'text/plain', null],
    ['{"error":1}', 'Books.txt', 'text/plain', null],
    ['<html>', 'Books.txt', 'text/plain', null],
    ['', 'Books.txt', 'text/plain', null],
  ];
  for (const [head, name, declaredType, type] of cases) {
    assert.equal(documentTypeOf(head, { name, declaredType }), type, `${head} as ${name}`);
  }
});

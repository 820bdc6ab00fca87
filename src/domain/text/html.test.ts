import { html } from './html';

test('escapes an interpolated string', () => {
  expect(html`<p>${'<b>"A&B"'}</p>`.markup).toBe('<p>&#60;b&#62;&#34;A&#38;B&#34;</p>');
});

test('inserts nested templates as markup', () => {
  const items = ['a', 'b'].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>a</i><i>b</i></p>');
});

// On a phone, a multiline input grows with its text. A `textarea` has two rows unless told otherwise.
const style = document.createElement('style');
style.textContent = 'textarea:not([rows]) { field-sizing: content; }';
document.head.append(style);

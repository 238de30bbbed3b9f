import { emailFormSchema } from '../credentials';

test('reads the Arabic-Indic digits of an address as Western ones', () => {
    expect(emailFormSchema.parse({ email: 'salma٢٠٢٧@example.com' })).toEqual({ email: 'salma2027@example.com' });
});

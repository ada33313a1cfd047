const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([globalIgnores(['dist', 'build', '**/.expo']), expo, prettier]);

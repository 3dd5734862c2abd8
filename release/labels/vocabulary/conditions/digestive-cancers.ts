import type { ConditionTerm } from './condition-term';

export const DIGESTIVE_CANCER_TERMS: ConditionTerm[] = [
  { label: 'Ampullary cancer', parents: ['Solid tumours'], synonyms: ['ampullary carcinoma'] },
  {
    label: 'Anal cancer',
    parents: ['Solid tumours'],
    synonyms: ['anal carcinoma', 'cancer of the anus'],
  },
  {
    label: 'Anal canal squamous cell carcinoma',
    parents: ['Anal cancer'],
    synonyms: ['squamous cell carcinoma of the anal canal'],
    abbreviations: ['SCAC'],
  },
  { label: 'Anal intraepithelial neoplasia', parents: ['Premalignant anal lesions'] },
  { label: 'Appendiceal cancer', parents: ['Solid tumours'] },
  {
    label: 'Biliary tract cancer',
    parents: ['Solid tumours'],
    synonyms: ['biliary cancer', 'biliary tract carcinoma'],
  },
  {
    label: 'Cholangiocarcinoma',
    parents: ['Biliary tract cancer'],
    synonyms: ['bile duct cancer'],
  },
  { label: 'Extrahepatic cholangiocarcinoma', parents: ['Cholangiocarcinoma'] },
  { label: 'Intrahepatic cholangiocarcinoma', parents: ['Cholangiocarcinoma'] },
  {
    label: 'Gallbladder cancer',
    parents: ['Biliary tract cancer'],
    synonyms: ['gallbladder carcinoma'],
  },
  {
    label: 'Colorectal cancer',
    parents: ['Solid tumours'],
    synonyms: [
      'colorectal carcinoma',
      'carcinoma of the colon or rectum',
      'cancer of the colon or rectum',
      'colorectal adenocarcinoma',
      'adenocarcinoma of the colon and rectum',
      'carcinoma of the colon and rectum',
      'adenocarcinoma of the colon or rectum',
      'cancer of the colon and rectum',
    ],
    abbreviations: ['CRC', 'mCRC'],
  },
  {
    label: 'Colon cancer',
    parents: ['Colorectal cancer'],
    synonyms: [
      'carcinoma of the colon',
      'colon carcinoma',
      'cancer of the colon',
      'adenocarcinoma of the colon',
      'colonic cancer',
    ],
  },
  {
    label: 'Rectal cancer',
    parents: ['Colorectal cancer'],
    synonyms: [
      'rectal carcinoma',
      'carcinoma of the rectum',
      'cancer of the rectum',
      'rectal adenocarcinoma',
    ],
  },
  {
    label: 'Gastric cancer',
    parents: ['Solid tumours'],
    synonyms: [
      'stomach cancer',
      'gastric carcinoma',
      'carcinoma of the stomach',
      'cancer of the stomach',
    ],
  },
  {
    label: 'Gastric adenocarcinoma',
    parents: ['Gastric cancer'],
    synonyms: ['adenocarcinoma of the stomach'],
  },
  {
    label: 'Gastric or gastro-oesophageal junction adenocarcinoma',
    parents: ['Gastric adenocarcinoma', 'Gastro-oesophageal junction adenocarcinoma'],
    synonyms: [
      'gastric or gastroesophageal junction adenocarcinoma',
      'adenocarcinoma of the stomach or gastro-oesophageal junction',
      'adenocarcinoma of the stomach or gastroesophageal junction',
      'gastric and gastroesophageal junction adenocarcinoma',
    ],
  },
  {
    label: 'Gastro-oesophageal junction cancer',
    parents: ['Solid tumours'],
    synonyms: ['gastroesophageal junction cancer', 'gastroesophageal junction carcinoma'],
  },
  {
    label: 'Gastro-oesophageal junction adenocarcinoma',
    parents: ['Gastro-oesophageal junction cancer'],
    synonyms: [
      'gastroesophageal junction adenocarcinoma',
      'GEJ adenocarcinoma',
      'adenocarcinoma of the gastro-oesophageal junction',
      'adenocarcinoma of the gastroesophageal junction',
      'oesophagogastric junction adenocarcinoma',
    ],
  },
  {
    label: 'Oesophageal or gastro-oesophageal junction cancer',
    parents: ['Gastro-oesophageal junction cancer', 'Oesophageal cancer'],
    synonyms: [
      'oesophageal or gastroesophageal junction carcinoma',
      'oesophageal or gastroesophageal junction cancer',
    ],
  },
  {
    label: 'Gastrointestinal cancer',
    parents: ['Solid tumours'],
    synonyms: ['gastrointestinal carcinoma', 'gastrointestinal malignancy'],
  },
  { label: 'Gastrointestinal adenocarcinoma', parents: ['Gastrointestinal cancer'] },
  {
    label: 'Liver cancer',
    parents: ['Solid tumours'],
    synonyms: ['cancer of the liver', 'hepatic cancer', 'liver carcinoma'],
  },
  { label: 'Hepatoblastoma', parents: ['Liver cancer'] },
  {
    label: 'Hepatocellular carcinoma',
    parents: ['Liver cancer'],
    synonyms: ['hepatocellular cancer', 'hepatoma'],
    abbreviations: ['HCC', 'uHCC'],
  },
  {
    label: 'Oesophageal cancer',
    parents: ['Solid tumours'],
    synonyms: ['oesophageal carcinoma', 'carcinoma of the oesophagus', 'cancer of the oesophagus'],
  },
  { label: 'Oesophageal adenocarcinoma', parents: ['Oesophageal cancer'] },
  {
    label: 'Oesophageal squamous cell carcinoma',
    parents: ['Oesophageal cancer'],
    synonyms: ['squamous cell carcinoma of the oesophagus', 'oesophageal squamous cell cancer'],
    abbreviations: ['ESCC'],
  },
  {
    label: 'Pancreatic cancer',
    parents: ['Solid tumours'],
    synonyms: ['cancer of the pancreas', 'pancreatic carcinoma', 'carcinoma of the pancreas'],
  },
  {
    label: 'Pancreatic adenocarcinoma',
    parents: ['Pancreatic cancer'],
    synonyms: ['adenocarcinoma of the pancreas', 'pancreatic ductal adenocarcinoma'],
  },
  { label: 'Small intestine cancer', parents: ['Solid tumours'], synonyms: ['small bowel cancer'] },
];
